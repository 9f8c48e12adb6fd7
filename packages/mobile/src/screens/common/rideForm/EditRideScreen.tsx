// Edits a ride: a rider's while it is requested, a dispatcher's also while it is assigned.
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { getRideValues } from '../../../helpers/ride/rideForm';
import { isReadableRide } from '../../../helpers/rides';
import { useRide } from '../../../hooks/rides/useRides';
import { useEventServices } from '../../../hooks/useEventServices';
import type { ScreenProps } from '../../../navigation/types';
import { hasErrorCode } from '../../../services/api/errors';
import type { Ride, RideInput } from '../../../services/api/types';
import { RideFormFallback } from './RideFormFallback';
import { RideFormScreen } from './RideFormScreen';

export function EditRideScreen({ route }: ScreenProps<'EditRide'>): ReactNode {
  const { t } = useTranslation();
  const rideQuery = useRide(route.params.rideId);

  if (rideQuery.data && isReadableRide(rideQuery.data)) {
    return <EditRideForm ride={rideQuery.data} />;
  }
  return (
    <RideFormFallback title={t('ride.edit')} query={rideQuery}>
      <EmptyState
        icon={PencilOff}
        tone="neutral"
        title={t('errors.not_found')}
      />
    </RideFormFallback>
  );
}

function EditRideForm({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const { api } = useEventServices();
  // The version that the user has seen. It advances only with a reported conflict.
  const [baseRide, setBaseRide] = useState(ride);

  async function submitRide(input: RideInput): Promise<Ride> {
    const path = { ride_id: ride.id };
    try {
      return await api.put('/rides/{ride_id}', {
        path,
        body: { ...input, expectedVersion: baseRide.version },
      });
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) {
        setBaseRide(await api.get('/rides/{ride_id}', { path }));
      }
      throw error;
    }
  }

  return (
    <RideFormScreen
      title={t('ride.edit')}
      initialValues={getRideValues(baseRide)}
      submitRide={submitRide}
    />
  );
}
