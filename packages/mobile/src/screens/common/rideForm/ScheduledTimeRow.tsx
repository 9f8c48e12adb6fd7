// The date and time of a scheduled pickup, as chips that open the system pickers.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Chip } from '../../../components/inputs/Chip';
import { useDependencies } from '../../../context/DependenciesContext';
import {
  formatEventTime,
  getEventDate,
  getTimezoneCity,
  parseEventTime,
} from '../../../helpers/eventTime';
import { useEventClock } from '../../../hooks/useEventClock';
import { formatRelativeDay } from '../../../i18n/formats';
import { createStyles } from '../../../theme/createStyles';

interface ScheduledTimeRowProps {
  /** An ISO timestamp. */
  value: string;
  isRefused: boolean;
  onChange: (value: string) => void;
}

export function ScheduledTimeRow({
  value,
  isRefused,
  onChange,
}: ScheduledTimeRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const { timezone, today } = useEventClock();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const date = getEventDate(value, timezone);
  const time = formatEventTime(value, timezone);
  const dayText = formatRelativeDay(date, today);

  function handleConfirm(pickedValue: string): void {
    setPickerMode(null);
    onChange(
      pickerMode === 'date'
        ? parseEventTime(pickedValue, time, timezone)
        : parseEventTime(date, pickedValue, timezone),
    );
  }

  return (
    <View style={styles.row}>
      <View>
        <AppText variant="bodyStrong">{t('ride.form.pickup')}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('ride.form.timezone', { city: getTimezoneCity(timezone) })}
        </AppText>
      </View>
      <View style={styles.chips}>
        <Chip
          label={dayText}
          accessibilityLabel={`${t('ride.form.date')}: ${dayText}`}
          onPress={() => setPickerMode('date')}
        />
        <Chip
          label={time}
          tone={isRefused ? 'danger' : 'neutral'}
          accessibilityLabel={`${t('ride.form.time')}: ${time}`}
          onPress={() => setPickerMode('time')}
        />
      </View>
      {pickerMode !== null && (
        <DateTimePicker
          mode={pickerMode}
          title={t(`ride.form.${pickerMode}`)}
          value={pickerMode === 'date' ? date : time}
          minimumDate={pickerMode === 'date' ? today : undefined}
          onConfirm={handleConfirm}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  chips: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
}));
