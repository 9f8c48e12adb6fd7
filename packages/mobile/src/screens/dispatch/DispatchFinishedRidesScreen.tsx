// The finished rides of one day, newest first.
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DaySelector } from '../../components/dispatch/DaySelector';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useFinishedRides } from '../../hooks/rides/useRides';
import { useEventClock } from '../../hooks/useEventClock';
import type { ScreenProps } from '../../navigation/types';
import { loadNextPage } from '../../services/api/pagination';
import type { Ride } from '../../services/api/types';
import { ListScreen } from '../common/ListScreen';
import { DispatchRideRow } from './DispatchRideRow';

export function DispatchFinishedRidesScreen({
  navigation,
}: ScreenProps<'DispatchFinishedRides'>): ReactNode {
  const { t } = useTranslation();
  const { today } = useEventClock();
  const [date, setDate] = useState(today);
  const ridesQuery = useFinishedRides(date);

  const openRide = useCallback(
    (ride: Ride) => navigation.navigate('RideDetail', { rideId: ride.id }),
    [navigation],
  );

  return (
    <ListScreen
      title={t('dispatch.finished.title')}
      query={ridesQuery}
      getKey={ride => ride.id}
      renderRow={ride => <DispatchRideRow ride={ride} onPress={openRide} />}
      onEndReached={() => loadNextPage(ridesQuery)}
      emptyState={
        <EmptyState
          icon={CalendarCheck}
          title={t('dispatch.finished.emptyTitle')}
          body={t('dispatch.finished.emptyBody')}
        />
      }
    >
      <DaySelector date={date} today={today} onChange={setDate} />
    </ListScreen>
  );
}
