// The board's search field, beside the ways to finished rides and to a booking.
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { SearchField } from '../../../components/inputs/SearchField';
import { createStyles } from '../../../theme/createStyles';

interface BoardToolbarProps {
  search: string;
  onSearchChange: (search: string) => void;
  onSearchFocus: () => void;
}

export function BoardToolbar({
  search,
  onSearchChange,
  onSearchFocus,
}: BoardToolbarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.toolbar}>
      <View style={styles.search}>
        <SearchField
          value={search}
          placeholder={t('dispatch.search')}
          onChangeText={onSearchChange}
          onFocus={onSearchFocus}
        />
      </View>
      <IconButton
        icon={CalendarCheck}
        label={t('dispatch.finished.title')}
        onPress={() => navigation.navigate('DispatchFinishedRides')}
      />
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('dispatch.booking.title')}
        onPress={() => navigation.navigate('BookRide')}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
}));
