// A ride as dispatchers see it: its map, people, actions and history.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { SheetScrollView } from '../../../components/map/SheetScrollView';
import { isOpenRide, isReadableRide } from '../../../helpers/rides';
import { useRide } from '../../../hooks/rides/useRides';
import type { ScreenProps } from '../../../navigation/types';
import type { Ride } from '../../../services/api/types';
import { QueryContent } from '../../common/QueryContent';
import { RideMapLayout } from '../../common/RideMapLayout';
import { AssignSheet } from '../assignment/AssignSheet';
import { RideActions } from './RideActions';
import { RideFlagNotice } from './RideFlagNotice';
import { RideHeading } from './RideHeading';
import { RideHistory } from './RideHistory';
import { RidePeople } from './RidePeople';

export function DispatchRideScreen({
  navigation,
  route,
}: ScreenProps<'RideDetail'>): ReactNode {
  const { t } = useTranslation();
  const rideQuery = useRide(route.params.rideId);
  const [rideToAssign, setRideToAssign] = useState<Ride | null>(null);
  const ride = rideQuery.data;

  if (!ride || !isReadableRide(ride)) {
    return (
      <Screen header={<ScreenHeader onBack={() => navigation.goBack()} />}>
        <QueryContent query={rideQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }

  const isPending = ride.status === 'requested';
  return (
    <RideMapLayout
      ride={ride}
      footer={
        isOpenRide(ride) && (
          <Button
            label={t(
              isPending ? 'dispatch.ride.assign' : 'dispatch.ride.reassign',
            )}
            variant={isPending ? 'primary' : 'tinted'}
            onPress={() => setRideToAssign(ride)}
          />
        )
      }
    >
      <SheetScrollView>
        <RideHeading ride={ride} />
        <RideFlagNotice ride={ride} onAssign={() => setRideToAssign(ride)} />
        <RidePeople ride={ride} />
        <RideActions ride={ride} />
        <RideHistory ride={ride} />
      </SheetScrollView>
      {rideToAssign && (
        <AssignSheet
          ride={rideToAssign}
          onClose={() => setRideToAssign(null)}
        />
      )}
    </RideMapLayout>
  );
}
