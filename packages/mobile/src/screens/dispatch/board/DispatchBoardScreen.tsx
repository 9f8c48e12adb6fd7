// The dispatch board: the live map under a sheet of rides and vehicles.
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { FloatingButton } from '../../../components/map/FloatingButton';
import {
  MapSheetLayout,
  type MapSheetHandle,
} from '../../../components/map/MapSheetLayout';
import { useMembership } from '../../../context/ActiveEventContext';
import { AnnouncementsButton } from '../../announcements/AnnouncementsButton';
import { SettingsButton } from '../../common/SettingsButton';
import { BoardMap } from './BoardMap';
import { BoardSheet } from './BoardSheet';

const SNAP_POINTS = [0.25, 0.68, 1];

export function DispatchBoardScreen(): ReactNode {
  const sheetRef = useRef<MapSheetHandle>(null);
  return (
    <MapSheetLayout
      ref={sheetRef}
      snapPoints={SNAP_POINTS}
      renderMap={padding => <BoardMap padding={padding} />}
      topLeading={<LeaveBoardButton />}
      topTrailing={
        <>
          <AnnouncementsButton variant="floating" />
          <SettingsButton variant="floating" />
        </>
      }
    >
      <BoardSheet onSearchFocus={() => sheetRef.current?.expand()} />
    </MapSheetLayout>
  );
}

/** The board is a coordinator's home screen, while an organizer opens it from their menu. */
function LeaveBoardButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, role } = useMembership();

  return role === 'organizer' ? (
    <IconButton
      icon={ChevronLeft}
      variant="floating"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  ) : (
    <FloatingButton
      label={event.name}
      accessibilityLabel={t('common.switchEvent', { eventName: event.name })}
      trailingIcon={ChevronDown}
      onPress={() => navigation.navigate('EventPicker')}
    />
  );
}
