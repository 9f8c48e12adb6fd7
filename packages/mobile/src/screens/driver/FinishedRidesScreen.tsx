// The driver's finished rides, today's first. Their chat stays open for a day, also past midnight.
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { getEventDate } from '../../helpers/eventTime';
import { useEventClock } from '../../hooks/useEventClock';
import { useFinishedRides } from '../../hooks/useRides';
import { formatDayHeading } from '../../i18n/formats';
import { ListScreen } from '../shared/ListScreen';
import { FinishedRideRow } from './FinishedRideRow';

export function FinishedRidesScreen(): ReactNode {
  const { t } = useTranslation();
  const { timezone, today } = useEventClock();
  const query = useFinishedRides();

  return (
    <ListScreen
      title={t('driver.lists.finished')}
      query={query}
      getKey={ride => ride.id}
      getSectionTitle={ride =>
        formatDayHeading(getEventDate(ride.requestedFor, timezone), today)
      }
      renderRow={ride => <FinishedRideRow ride={ride} timezone={timezone} />}
      onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
      emptyState={
        <EmptyState
          icon={ListChecks}
          title={t('driver.lists.noFinishedTitle')}
          body={t('driver.lists.noFinishedBody')}
        />
      }
    />
  );
}
