// The iOS date or time wheels in a sheet.
import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { useDesignTokens } from '../../context/AppearanceContext';
import type { DateTimePickerProps } from '../dependencies';
import { buildPickerOptions, formatPickerValue } from './pickerValues';

export function IosDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { isDark } = useDesignTokens();
  const [draftValue, setDraftValue] = useState(value);
  const options = buildPickerOptions({ mode, value: draftValue, minimumDate });

  return (
    <ModalSheet isVisible title={title} onClose={onDismiss}>
      <NativeDateTimePicker
        {...options}
        display="spinner"
        // British English has the 24-hour clock that the rest of the app shows.
        locale={i18n.language === 'en' ? 'en-GB' : i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) =>
          setDraftValue(formatPickerValue(mode, date))
        }
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(formatPickerValue(mode, options.value))}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
