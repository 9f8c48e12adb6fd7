// Stands in for the system date and time pickers with the browser's input.
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../src/adapters/dependencies';
import { Button } from '../../src/components/common/Button';
import { ModalSheet } from '../../src/components/sheets/ModalSheet';
import { useDesignTokens } from '../../src/context/AppearanceContext';

export function PreviewDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { colors, fonts, isDark, radii, spacing, typography } =
    useDesignTokens();
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);

  const handleDone = () => {
    if (inputRef.current?.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  };

  return (
    <ModalSheet
      isVisible
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={handleDone} />}
    >
      <input
        ref={inputRef}
        type={mode}
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        required
        style={{
          padding: spacing.lg,
          border: 0,
          borderRadius: radii.field,
          background: colors.fill,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: fonts.semibold,
          fontSize: typography.title.fontSize,
        }}
      />
    </ModalSheet>
  );
}
