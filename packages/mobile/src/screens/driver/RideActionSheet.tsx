// Confirms a no-show, or a claim or pickup long before the ride is due.
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteSummary } from '../../components/ride/RouteSummary';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { DriverAction } from '../../helpers/ride/driving';
import { useEventClock } from '../../hooks/useEventClock';
import { formatDayAndTime } from '../../i18n/formats';
import type { Ride } from '../../services/api/types';

export type ConfirmedAction = Exclude<DriverAction, 'arrive'>;

interface RideActionSheetProps {
  ride: Ride;
  action: ConfirmedAction;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RideActionSheet({
  ride,
  action,
  onConfirm,
  onCancel,
}: RideActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const clock = useEventClock();
  const isNoShow = action === 'no-show';

  return (
    <ConfirmSheet
      isVisible
      isDestructive={isNoShow}
      icon={isNoShow ? UserX : CalendarClock}
      title={t(`driver.confirmations.${action}.title`)}
      body={
        isNoShow
          ? t('driver.confirmations.noShowBody')
          : t('driver.confirmations.earlyBody', {
              time: formatDayAndTime(ride.requestedFor, clock),
            })
      }
      confirmLabel={t(`driver.confirmations.${action}.confirm`)}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <RouteSummary fromName={ride.fromStop.name} toName={ride.toStop.name} />
    </ConfirmSheet>
  );
}
