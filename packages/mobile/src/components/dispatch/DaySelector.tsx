// Steps to the previous or next day, or opens the date picker.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDependencies } from '../../context/DependenciesContext';
import { addDays } from '../../helpers/eventTime';
import { formatRelativeDay } from '../../i18n/formats';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface DaySelectorProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function DaySelector({
  date,
  today,
  onChange,
}: DaySelectorProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const [isPicking, setIsPicking] = useState(false);

  function handleConfirm(pickedDate: string): void {
    setIsPicking(false);
    onChange(pickedDate);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('dispatch.finished.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Button
        variant="tinted"
        size="small"
        label={formatRelativeDay(date, today)}
        onPress={() => setIsPicking(true)}
        style={styles.date}
      />
      <IconButton
        icon={ChevronRight}
        label={t('dispatch.finished.nextDay')}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={t('dispatch.finished.chooseDay')}
          value={date}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
}));
