// The secondary actions that a ride's status allows.
import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { formatRoute, isAwaitingPickup } from '../../../helpers/rides';
import {
  useCancelRide,
  useUnassignRide,
} from '../../../hooks/dispatch/useRideDispatch';
import { formatName } from '../../../i18n/formats';
import type { Ride } from '../../../services/api/types';
import { ConfirmActionSheet } from '../ConfirmActionSheet';

interface ActionSheetProps {
  /** The ride as it was when the sheet opened. */
  ride: Ride;
  onClose: () => void;
}

export function RideActions({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [rideToUnassign, setRideToUnassign] = useState<Ride | null>(null);
  const [rideToCancel, setRideToCancel] = useState<Ride | null>(null);
  const { vehicle } = ride;

  return (
    <>
      <RowGroup>
        {vehicle && (
          <ListRow
            icon={BusFront}
            title={vehicle.label}
            onPress={() =>
              navigation.navigate('DispatchVehicle', { vehicleId: vehicle.id })
            }
          />
        )}
        {isAwaitingPickup(ride) && (
          <ListRow
            icon={Pencil}
            title={t('ride.edit')}
            onPress={() => navigation.navigate('EditRide', { rideId: ride.id })}
          />
        )}
        {ride.status === 'assigned' && (
          <ListRow
            icon={Undo2}
            title={t('dispatch.unassign.action')}
            hasChevron={false}
            onPress={() => setRideToUnassign(ride)}
          />
        )}
        {isAwaitingPickup(ride) && (
          <ListRow
            icon={CircleX}
            iconTone="danger"
            isDanger
            title={t('dispatch.cancel.action')}
            hasChevron={false}
            onPress={() => setRideToCancel(ride)}
          />
        )}
      </RowGroup>
      {rideToUnassign && (
        <UnassignSheet
          ride={rideToUnassign}
          onClose={() => setRideToUnassign(null)}
        />
      )}
      {rideToCancel && (
        <CancelSheet
          ride={rideToCancel}
          onClose={() => setRideToCancel(null)}
        />
      )}
    </>
  );
}

function UnassignSheet({ ride, onClose }: ActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useUnassignRide(ride);
  return (
    <ConfirmActionSheet
      icon={Undo2}
      title={t('dispatch.unassign.title')}
      body={t('dispatch.unassign.body', {
        route: formatRoute(ride),
        name: formatName(ride.driver?.name ?? null),
      })}
      confirmLabel={t('dispatch.unassign.action')}
      mutation={mutation}
      onClose={onClose}
    />
  );
}

function CancelSheet({ ride, onClose }: ActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useCancelRide(ride);
  return (
    <ConfirmActionSheet
      isDestructive
      icon={CircleX}
      title={t('dispatch.cancel.title')}
      body={t('dispatch.cancel.body', {
        route: formatRoute(ride),
        name: formatName(ride.rider?.name ?? null),
      })}
      confirmLabel={t('dispatch.cancel.action')}
      cancelLabel={t('dispatch.cancel.keep')}
      mutation={mutation}
      onClose={onClose}
    />
  );
}
