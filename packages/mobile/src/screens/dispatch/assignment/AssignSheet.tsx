// Assigns or reassigns a ride. The best vehicle is preselected, so one tap confirms it.
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillRow } from '../../../components/common/PillRow';
import { Chip } from '../../../components/inputs/Chip';
import { RideNote } from '../../../components/ride/RideNote';
import { ModalSheet } from '../../../components/sheets/ModalSheet';
import { formatRoute } from '../../../helpers/rides';
import { useVehicles } from '../../../hooks/event/useVehicles';
import { useEventClock } from '../../../hooks/useEventClock';
import {
  formatDayAndTime,
  formatFirstName,
  formatName,
} from '../../../i18n/formats';
import type { Ride } from '../../../services/api/types';
import { AssignFooter } from './AssignFooter';
import { DriverPickerSheet } from './DriverPickerSheet';
import { RankedVehicleList } from './RankedVehicleList';
import { useAssignmentDraft } from './useAssignmentDraft';

const MIN_SEARCHABLE_VEHICLE_COUNT = 7;

interface AssignSheetProps {
  /** The ride as it was when the sheet opened, so that a concurrent assignment is refused, not overwritten. */
  ride: Ride;
  /** Omit on the ride's own screen. */
  onOpenRide?: () => void;
  onClose: () => void;
}

export function AssignSheet({
  ride,
  onOpenRide,
  onClose,
}: AssignSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useEventClock();
  const draft = useAssignmentDraft(ride);
  const isSearchable =
    (useVehicles().data?.length ?? 0) >= MIN_SEARCHABLE_VEHICLE_COUNT;
  const [isPickingDriver, setIsPickingDriver] = useState(false);
  const riderName = formatName(ride.rider?.name ?? null);

  function handleOpenRide(): void {
    onClose();
    onOpenRide?.();
  }

  function handleEditRide(): void {
    onClose();
    navigation.navigate('EditRide', { rideId: ride.id });
  }

  return (
    <ModalSheet
      isVisible
      isFullHeight={isSearchable}
      title={t(
        ride.status === 'requested'
          ? 'dispatch.assign.title'
          : 'dispatch.assign.reassignTitle',
        { count: ride.passengers },
      )}
      subtitle={`${formatDayAndTime(ride.requestedFor, clock)} · ${riderName}\n${formatRoute(ride)}`}
      onClose={onClose}
      footer={
        <AssignFooter
          ride={ride}
          draft={draft}
          onPickDriver={() => setIsPickingDriver(true)}
          onClose={onClose}
        />
      }
    >
      <PillRow>
        {onOpenRide && (
          <Chip
            icon={Info}
            label={t('dispatch.assign.details')}
            onPress={handleOpenRide}
          />
        )}
        <Chip
          icon={UserRound}
          label={
            draft.driver
              ? t('dispatch.assign.driver', {
                  name: formatFirstName(draft.driver.name),
                })
              : t('dispatch.assign.driverMissing')
          }
          onPress={() => setIsPickingDriver(true)}
        />
      </PillRow>
      <RideNote note={ride.note} />
      <RankedVehicleList
        ride={ride}
        draft={draft}
        isSearchable={isSearchable}
        onEditRide={handleEditRide}
      />
      {isPickingDriver && (
        <DriverPickerSheet
          selectedDriver={draft.driver}
          onSelect={draft.selectDriver}
          onClose={() => setIsPickingDriver(false)}
        />
      )}
    </ModalSheet>
  );
}
