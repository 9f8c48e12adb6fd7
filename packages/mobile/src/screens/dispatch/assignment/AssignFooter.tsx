// The assign sheet's button, beneath the warning or refusal that applies to it.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { formatVehicleTitle } from '../../../components/dispatch/vehicleTexts';
import { Notice } from '../../../components/feedback/Notice';
import { useShowBanner } from '../../../context/BannerContext';
import { formatRoute } from '../../../helpers/rides';
import { useIsOffline } from '../../../hooks/connection/useSocket';
import { useAssignRide } from '../../../hooks/dispatch/useRideDispatch';
import { useVehicles } from '../../../hooks/event/useVehicles';
import { formatName } from '../../../i18n/formats';
import { describeError } from '../../../services/api/errorMessages';
import { hasErrorCode, type ErrorCode } from '../../../services/api/errors';
import type { Person, Ride, Vehicle } from '../../../services/api/types';
import { ErrorNotice } from '../../common/ErrorNotice';
import { OfflineNotice } from '../OfflineNotice';
import type { AssignmentDraft } from './useAssignmentDraft';

// After these refusals the sheet describes an outdated ride, so it closes.
const OUTDATED_RIDE_CODES: ErrorCode[] = [
  'ride_already_taken',
  'invalid_ride_status',
  'version_conflict',
];

interface AssignFooterProps {
  ride: Ride;
  draft: AssignmentDraft;
  onPickDriver: () => void;
  onClose: () => void;
}

export function AssignFooter({
  ride,
  draft,
  onPickDriver,
  onClose,
}: AssignFooterProps): ReactNode {
  const { t } = useTranslation();
  const showBanner = useShowBanner();
  const isOffline = useIsOffline();
  const assignment = useAssignRide(ride);
  const { driver, needsDriver, rankingQuery } = draft;
  const vehicle = draft.selected?.vehicle;

  function handleSuccess(assignedRide: Ride): void {
    onClose();
    if (assignedRide.vehicle) {
      const vehicleTitle = formatVehicleTitle(
        assignedRide.vehicle,
        assignedRide.driver,
      );
      showBanner({
        tone: 'success',
        icon: CircleCheck,
        title: t('dispatch.assign.done', { vehicleTitle }),
        body: formatRoute(assignedRide),
      });
    }
  }

  function handleError(error: Error): void {
    if (OUTDATED_RIDE_CODES.some(code => hasErrorCode(error, code))) {
      onClose();
      showBanner({
        tone: 'danger',
        icon: CircleAlert,
        title: describeError(error),
        body: formatRoute(ride),
      });
    } else {
      void rankingQuery.refetch();
    }
  }

  function handlePress(vehicleId: string): void {
    // Keeps a preselected vehicle when the ranking changes.
    draft.selectVehicle(vehicleId);
    if (needsDriver) {
      onPickDriver();
    } else {
      assignment.mutate(
        { vehicleId, driverMembershipId: driver?.membershipId },
        { onSuccess: handleSuccess, onError: handleError },
      );
    }
  }

  return (
    <>
      <OfflineNotice />
      <ErrorNotice error={assignment.error} />
      {vehicle && driver && !needsDriver && (
        <DriverWarning driver={driver} vehicle={vehicle} />
      )}
      {vehicle && (
        <Button
          label={
            needsDriver
              ? t(
                  driver
                    ? 'dispatch.assign.chooseOtherDriver'
                    : 'dispatch.assign.chooseDriver',
                )
              : t('dispatch.assign.confirm', { label: vehicle.label })
          }
          isLoading={assignment.isPending}
          isDisabled={isOffline || rankingQuery.isPlaceholderData}
          onPress={() => handlePress(vehicle.id)}
        />
      )}
    </>
  );
}

/** Warns unless `driver` is on duty in `vehicle`. */
function DriverWarning({
  driver,
  vehicle,
}: {
  driver: Person;
  vehicle: Vehicle;
}): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles().data ?? [vehicle];
  const dutyVehicle = vehicles.find(
    ({ dutyDriver }) => dutyDriver?.membershipId === driver.membershipId,
  );
  const name = formatName(driver.name);

  if (dutyVehicle?.id === vehicle.id) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={
        dutyVehicle
          ? t('dispatch.assign.otherVehicleWarning', {
              name,
              label: dutyVehicle.label,
            })
          : t('dispatch.assign.offDutyWarning', { name })
      }
    />
  );
}
