// Shows Android's date or time dialog while it is mounted.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Appearance } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import type { DateTimePickerProps } from '../dependencies';
import { buildPickerOptions, formatPickerValue } from './pickerValues';

export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useDesignTokens();

  // Effect events read the latest props, so that a render does not reset the dialog.
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);
  const openDialog = useEffectEvent(() => {
    // The dialog takes the activity's night mode, which follows the device.
    Appearance.setColorScheme(isDark ? 'dark' : 'light');
    DateTimePickerAndroid.open({
      ...buildPickerOptions({ mode, value, minimumDate }),
      is24Hour: true,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) =>
        handleConfirm(formatPickerValue(mode, date)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
      Appearance.setColorScheme('unspecified');
    };
  }, [mode]);

  return null;
}
