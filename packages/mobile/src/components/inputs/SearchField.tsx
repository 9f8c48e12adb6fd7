// A text input that filters a list.
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { IconButton } from '../common/IconButton';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onBlur' | 'onFocus'
> {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the accessibility label. Defaults to "Search". */
  placeholder?: string;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({
  value,
  onChangeText,
  placeholder,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useDesignTokens();
  const { t } = useTranslation();
  const label = placeholder ?? t('common.search');
  return (
    <View style={styles.field}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(
  ({ colors, fonts, radii, sizes, spacing, typography }) => ({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md,
      borderRadius: radii.field,
      backgroundColor: colors.fill,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: 0,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
  }),
);
