// The events that the user organizes. The opened one is always among them.
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/lists/ListRow';
import { useMembership } from '../../../context/ActiveEventContext';
import { useAccount } from '../../../hooks/account/useAccount';
import { useOrganizedEvents } from '../../../hooks/organizer/useEvents';
import { formatDateRange } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/types';
import { ListScreen } from '../../common/ListScreen';

export function EventsScreen({ navigation }: ScreenProps<'Events'>): ReactNode {
  const { t } = useTranslation();
  const openedEvent = useMembership().event;
  const otherEvents = useOrganizedEvents().filter(
    ({ id }) => id !== openedEvent.id,
  );
  const { error, fetchStatus, refetch } = useAccount();

  return (
    <ListScreen
      title={t('organizer.events.title')}
      query={{
        data: [openedEvent, ...otherEvents],
        error,
        fetchStatus,
        refetch,
      }}
      getKey={event => event.id}
      getSectionTitle={event =>
        t(
          event === openedEvent
            ? 'organizer.events.opened'
            : 'organizer.events.others',
        )
      }
      renderRow={event => (
        <ListRow
          icon={Calendar}
          iconTone={event === openedEvent ? 'primary' : 'neutral'}
          title={event.name}
          subtitle={formatDateRange(event.startDate, event.endDate)}
          onPress={() =>
            navigation.navigate('EventForm', { eventId: event.id })
          }
        />
      )}
      emptyState={null}
      footer={
        <Button
          icon={Plus}
          label={t('organizer.events.add')}
          onPress={() => navigation.navigate('EventForm')}
        />
      }
    />
  );
}
