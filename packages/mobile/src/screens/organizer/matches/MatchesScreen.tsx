// The event's matches, by day.
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListRow } from '../../../components/lists/ListRow';
import { formatEventTime, getEventDate } from '../../../helpers/eventTime';
import { useGroups } from '../../../hooks/event/useGroups';
import { useMatchSchedule } from '../../../hooks/organizer/useMatchSchedule';
import { useEventClock } from '../../../hooks/useEventClock';
import { formatDayHeading } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/types';
import type { Match } from '../../../services/api/types';
import { createStyles } from '../../../theme/createStyles';
import { ImportButton, useImportAction } from '../../imports/ImportButton';
import { SearchableListScreen } from '../SearchableListScreen';

export function MatchesScreen({
  navigation,
}: ScreenProps<'Matches'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { timezone, today } = useEventClock();
  const matches = useMatchSchedule();
  const groupNames = new Map(
    useGroups().data?.map(({ id, name }) => [id, name]),
  );
  const importAction = useImportAction('matches');
  const addAction = {
    icon: Plus,
    label: t('organizer.matches.add'),
    onPress: () => navigation.navigate('MatchForm'),
  };

  function describeMatch({ stop, groupIds }: Match): string {
    const audience =
      groupIds.length === 0
        ? t('organizer.matches.everyone')
        : groupIds.flatMap(id => groupNames.get(id) ?? []).join(', ');
    return audience ? `${stop.name} · ${audience}` : stop.name;
  }

  return (
    <SearchableListScreen
      title={t('organizer.matches.title')}
      headerTrailing={<ImportButton kind="matches" />}
      query={matches}
      getKey={match => match.id}
      getSearchText={match => `${match.title} ${describeMatch(match)}`}
      getSectionTitle={match =>
        formatDayHeading(getEventDate(match.startsAt, timezone), today)
      }
      renderRow={match => (
        <ListRow
          leading={
            <AppText variant="bodyStrong" color="primary" style={styles.time}>
              {formatEventTime(match.startsAt, timezone)}
            </AppText>
          }
          title={match.title}
          subtitle={describeMatch(match)}
          onPress={() =>
            navigation.navigate('MatchForm', { matchId: match.id })
          }
        />
      )}
      emptyState={
        <EmptyState
          icon={Trophy}
          title={t('organizer.matches.emptyTitle')}
          body={t('organizer.matches.emptyBody')}
          action={addAction}
          secondaryAction={importAction}
        />
      }
      footer={<Button {...addAction} />}
    />
  );
}

const useStyles = createStyles(() => ({
  time: { fontVariant: ['tabular-nums'] },
}));
