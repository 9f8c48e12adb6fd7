// The chat's text input and send button.
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface MessageFieldProps {
  value: string;
  /** Longer text is kept but cannot be sent, so that a paste is never cut off. */
  maxLength: number;
  onChangeText: (text: string) => void;
  onSend: (text: string) => void;
}

export function MessageField({
  value,
  maxLength,
  onChangeText,
  onSend,
}: MessageFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useDesignTokens();
  const { t } = useTranslation();
  const text = value.trim();
  const isTooLong = text.length > maxLength;

  return (
    <>
      {isTooLong && (
        <AppText role="alert" variant="caption" color="danger">
          {t('chat.tooLong', { length: text.length, maxLength })}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          numberOfLines={value === '' ? 1 : undefined}
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          value={value}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('chat.send')}
          isDisabled={text === '' || isTooLong}
          onPress={() => onSend(text)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(
  ({ colors, radii, sizes, spacing, typography }) => ({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    input: {
      ...typography.body,
      flex: 1,
      minHeight: sizes.touchTarget,
      maxHeight: 132,
      paddingHorizontal: spacing.lg,
      paddingTop: 10,
      paddingBottom: 10,
      borderWidth: 1,
      borderRadius: radii.sheet,
      borderColor: colors.border,
      backgroundColor: colors.card,
      color: colors.text,
    },
  }),
);
