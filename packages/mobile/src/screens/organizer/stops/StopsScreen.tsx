// The event's stops.
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListRow } from '../../../components/lists/ListRow';
import { STOP_ICONS } from '../../../components/ride/stopIcons';
import { useStops } from '../../../hooks/event/useStops';
import type { ScreenProps } from '../../../navigation/types';
import { ImportButton, useImportAction } from '../../imports/ImportButton';
import { SearchableListScreen } from '../SearchableListScreen';

export function StopsScreen({ navigation }: ScreenProps<'Stops'>): ReactNode {
  const { t } = useTranslation();
  const stops = useStops();
  const importAction = useImportAction('stops');
  const addAction = {
    icon: Plus,
    label: t('organizer.stops.add'),
    onPress: () => navigation.navigate('StopForm'),
  };

  return (
    <SearchableListScreen
      title={t('organizer.stops.title')}
      headerTrailing={<ImportButton kind="stops" />}
      query={stops}
      getKey={stop => stop.id}
      getSearchText={stop => `${stop.name} ${t(`ride.stopKinds.${stop.kind}`)}`}
      renderRow={stop => (
        <ListRow
          icon={STOP_ICONS[stop.kind]}
          title={stop.name}
          subtitle={stop.meetingNote || t(`ride.stopKinds.${stop.kind}`)}
          onPress={() => navigation.navigate('StopForm', { stopId: stop.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon={MapPin}
          title={t('organizer.stops.emptyTitle')}
          body={t('organizer.stops.emptyBody')}
          action={addAction}
          secondaryAction={importAction}
        />
      }
      footer={<Button {...addAction} />}
    />
  );
}
