// The next matches of the rider's groups by day, each with a shortcut to a ride.
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { Notice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { MatchRow } from '../../components/rider/MatchRow';
import { formatEventTime, getEventDate } from '../../helpers/eventTime';
import { useUpcomingMatches } from '../../hooks/event/useUpcomingMatches';
import { useEventClock } from '../../hooks/useEventClock';
import { formatDayHeading } from '../../i18n/formats';
import type { Match } from '../../services/api/types';
import { QueryContent } from '../common/QueryContent';

interface UpcomingMatchesProps {
  hasOpenRide: boolean;
}

export function UpcomingMatches({
  hasOpenRide,
}: UpcomingMatchesProps): ReactNode {
  const { t } = useTranslation();
  const query = useUpcomingMatches();

  return (
    <QueryContent
      query={query}
      skeleton={<ListSkeleton rowCount={2} />}
      isCompact
    >
      {matches =>
        matches.length > 0 ? (
          <>
            {hasOpenRide && (
              <Notice tone="neutral" message={t('rider.openRideBody')} />
            )}
            <MatchDays matches={matches} hasOpenRide={hasOpenRide} />
          </>
        ) : (
          <Card>
            <EmptyState
              icon={CalendarDays}
              title={t('rider.matches.emptyTitle')}
              body={t('rider.matches.emptyBody')}
              isCompact
            />
          </Card>
        )
      }
    </QueryContent>
  );
}

function MatchDays({
  matches,
  hasOpenRide,
}: UpcomingMatchesProps & { matches: Match[] }): ReactNode {
  const navigation = useNavigation();
  const { timezone, today } = useEventClock();
  const getDate = (match: Match) => getEventDate(match.startsAt, timezone);

  const renderMatch = (match: Match) => (
    <MatchRow
      key={match.id}
      title={match.title}
      venueName={match.stop.name}
      timeText={formatEventTime(match.startsAt, timezone)}
      onRequestRide={
        hasOpenRide
          ? undefined
          : () => navigation.navigate('RequestRide', { matchId: match.id })
      }
    />
  );

  return [...new Set(matches.map(getDate))].map(date => (
    <Fragment key={date}>
      <SectionHeading title={formatDayHeading(date, today)} />
      <RowGroup>
        {matches.filter(match => getDate(match) === date).map(renderMatch)}
      </RowGroup>
    </Fragment>
  ));
}
