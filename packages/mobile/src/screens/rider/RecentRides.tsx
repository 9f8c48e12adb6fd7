// The rider's latest finished rides, with a link to all of them.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useFinishedRides } from '../../hooks/rides/useRides';
import { useEventClock } from '../../hooks/useEventClock';
import { formatDayAndTime } from '../../i18n/formats';
import { PastRideRow } from './PastRideRow';

const RECENT_RIDE_COUNT = 3;

export function RecentRides(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useEventClock();
  const { data: rides = [], isError } = useFinishedRides();
  // After a failure the link remains, since the full list shows the error and Retry.
  if (rides.length === 0 && !isError) {
    return null;
  }

  return (
    <>
      <SectionHeading title={t('rider.pastRides.title')} />
      <RowGroup>
        {rides.slice(0, RECENT_RIDE_COUNT).map(ride => (
          <PastRideRow
            key={ride.id}
            ride={ride}
            timeText={formatDayAndTime(ride.requestedFor, clock)}
          />
        ))}
        {(rides.length > RECENT_RIDE_COUNT || isError) && (
          <ListRow
            title={t('rider.pastRides.showAll')}
            onPress={() => navigation.navigate('PastRides')}
          />
        )}
      </RowGroup>
    </>
  );
}
