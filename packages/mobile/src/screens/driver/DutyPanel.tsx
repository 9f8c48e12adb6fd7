// The duty card, and what keeps duty or location sharing from working.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DutyCard } from '../../components/driver/DutyCard';
import { Notice } from '../../components/feedback/Notice';
import { Skeleton } from '../../components/feedback/Skeleton';
import { useDesignTokens } from '../../context/AppearanceContext';
import { formatEventTime } from '../../helpers/eventTime';
import { useIsOffline } from '../../hooks/connection/useSocket';
import { useDuty } from '../../hooks/driver/useDuty';
import type { DutyFlow } from '../../hooks/driver/useDutyFlow';
import { useLocationStatus } from '../../hooks/location/useDeviceLocation';
import { useDriverVehicle } from '../../hooks/rides/useRides';
import { useEventClock } from '../../hooks/useEventClock';
import { describeError } from '../../services/api/errorMessages';
import { hasErrorCode } from '../../services/api/errors';
import { LocationFailureNotice } from '../common/LocationFailureNotice';

const CARD_HEIGHT = 134;

const LOCATION_STATUS_KEYS = {
  off: 'driver.location.locating',
  waiting: 'driver.location.locating',
  sharing: 'driver.location.sharing',
  denied: 'driver.location.notSharing',
  unavailable: 'driver.location.notSharing',
} as const;

export function DutyPanel({ flow }: { flow: DutyFlow }): ReactNode {
  const { t } = useTranslation();
  const { radii } = useDesignTokens();
  const { timezone } = useEventClock();
  const { data: duty, isLoading } = useDuty();
  const vehicle = useDriverVehicle();
  const isOffline = useIsOffline();
  const locationStatus = useLocationStatus();
  const error = flow.step?.name === 'failed' ? flow.step.error : null;
  const isVehicleRefused =
    hasErrorCode(error, 'vehicle_in_use') ||
    hasErrorCode(error, 'capacity_exceeded');

  function describeDuty(startedAt: string | null): string {
    if (isOffline) {
      return t('driver.duty.needsConnection');
    }
    if (startedAt === null) {
      return t('driver.duty.offHint');
    }
    const time = formatEventTime(startedAt, timezone);
    return `${t('driver.duty.since', { time })} · ${t(LOCATION_STATUS_KEYS[locationStatus])}`;
  }

  if (duty === undefined) {
    return isLoading && <Skeleton height={CARD_HEIGHT} radius={radii.card} />;
  }
  return (
    <>
      <DutyCard
        isOnDuty={duty.startedAt !== null}
        isSubmitting={flow.step?.name === 'submitting'}
        subtitle={describeDuty(duty.startedAt)}
        vehicle={vehicle}
        onDutyChange={duty.startedAt ? flow.requestEnd : flow.requestStart}
        onVehiclePress={flow.openVehiclePicker}
      />
      {error && (
        <Notice
          tone="danger"
          message={describeError(error)}
          actionPlacement="beneath"
          action={
            isVehicleRefused
              ? {
                  label: t('driver.vehicle.chooseAnother'),
                  onPress: flow.openVehiclePicker,
                }
              : { label: t('common.close'), onPress: flow.cancelStep }
          }
        />
      )}
      {duty.startedAt !== null && <LocationFailureNotice />}
    </>
  );
}
