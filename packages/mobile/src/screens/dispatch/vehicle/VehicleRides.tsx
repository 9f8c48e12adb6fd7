// The open rides that make up a vehicle's load.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { Notice } from '../../../components/feedback/Notice';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionHeading } from '../../../components/lists/SectionHeading';
import { useRideFlags } from '../../../hooks/dispatch/useRideFlags';
import { useOpenRides } from '../../../hooks/rides/useRides';
import { useNow } from '../../../hooks/ui/useNow';
import { QueryContent } from '../../common/QueryContent';
import { DispatchRideRow } from '../DispatchRideRow';

export function VehicleRides({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getFlag = useRideFlags(useNow());
  const ridesQuery = useOpenRides();
  const rides =
    ridesQuery.data?.filter(ride => ride.vehicle?.id === vehicleId) ?? [];

  return (
    <>
      <SectionHeading title={t('dispatch.vehicle.rides')} />
      <QueryContent
        query={ridesQuery}
        skeleton={<ListSkeleton rowCount={1} />}
        isCompact
      >
        {() =>
          rides.length === 0 ? (
            <Notice tone="neutral" message={t('dispatch.vehicle.noRides')} />
          ) : (
            <RowGroup>
              {rides.map(ride => (
                <DispatchRideRow
                  key={ride.id}
                  ride={ride}
                  flag={getFlag(ride)}
                  onPress={() =>
                    navigation.navigate('RideDetail', { rideId: ride.id })
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
    </>
  );
}
