// The organizer's home: the dispatch board, the next step of the set-up, and each part of the event.
import Bus from 'lucide-react-native/icons/bus-front';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { Notice } from '../../components/feedback/Notice';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { DispatchCard } from '../../components/organizer/DispatchCard';
import { useMembership } from '../../context/ActiveEventContext';
import { listEventDates } from '../../helpers/organizer/eventSetup';
import { useOrganizedEvents } from '../../hooks/organizer/useEvents';
import { useEventSummary } from '../../hooks/organizer/useEventSummary';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../services/api/errorMessages';
import { AnnouncementNotice } from '../announcements/AnnouncementNotice';
import { EventHomeHeader } from '../common/EventHomeHeader';
import { SetupNotice } from './SetupNotice';

export function OrganizerMenuScreen({
  navigation,
}: ScreenProps<'OrganizerMenu'>): ReactNode {
  const { t } = useTranslation();
  const { event } = useMembership();
  const eventCount = useOrganizedEvents().length;
  const { data: summary, error, refetch } = useEventSummary();
  const refresh = usePullToRefresh(refetch);

  function describeServiceDates(serviceDates: string[]): string {
    const eventDates = listEventDates(event);
    return serviceDates.length === 0
      ? t('organizer.menu.unrestricted')
      : t('organizer.menu.serviceDays', {
          serviceDayCount: eventDates.filter(date =>
            serviceDates.includes(date),
          ).length,
          count: eventDates.length,
        });
  }

  return (
    <Screen
      isScrollable
      {...refresh}
      header={<EventHomeHeader title={t('organizer.menu.title')} />}
    >
      <DispatchCard
        summary={summary}
        onPress={() => navigation.navigate('Dispatch')}
      />
      <AnnouncementNotice />
      {summary && <SetupNotice summary={summary} />}
      {!summary && error && (
        <Notice
          tone="danger"
          message={describeError(error)}
          actionPlacement="beneath"
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      <RowGroup>
        <ListRow
          icon={Users}
          title={t('participants.title')}
          value={summary?.participantCount.toString()}
          onPress={() => navigation.navigate('Participants')}
        />
        <ListRow
          icon={MapPin}
          title={t('organizer.stops.title')}
          value={summary?.stopCount.toString()}
          onPress={() => navigation.navigate('Stops')}
        />
        <ListRow
          icon={Bus}
          title={t('organizer.vehicles.title')}
          value={summary?.vehicleCount.toString()}
          onPress={() => navigation.navigate('Vehicles')}
        />
        <ListRow
          icon={Clock}
          title={t('organizer.serviceHours.title')}
          value={summary && describeServiceDates(summary.serviceDates)}
          onPress={() => navigation.navigate('ServiceHours')}
        />
        <ListRow
          icon={Shield}
          title={t('participants.groups.title')}
          value={summary?.groupCount.toString()}
          onPress={() => navigation.navigate('Groups')}
        />
        <ListRow
          icon={Trophy}
          title={t('organizer.matches.title')}
          value={summary?.matchCount.toString()}
          onPress={() => navigation.navigate('Matches')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Calendar}
          title={t('organizer.events.title')}
          value={eventCount.toString()}
          onPress={() => navigation.navigate('Events')}
        />
        <ListRow
          icon={ChartColumn}
          title={t('report.title')}
          onPress={() => navigation.navigate('Report')}
        />
      </RowGroup>
    </Screen>
  );
}
