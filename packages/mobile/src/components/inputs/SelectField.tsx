// A field whose value is chosen in a picker or sheet.
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { FieldFrame } from './FieldFrame';

interface SelectFieldProps {
  label: string;
  /** The text of the current choice. */
  value?: string | null;
  placeholder?: string;
  onPress: () => void;
  /** Replaces the chevron. */
  icon?: LucideIcon;
  hint?: string;
  error?: string | null;
  isDisabled?: boolean;
}

export function SelectField({
  label,
  value,
  placeholder,
  onPress,
  icon: Icon = ChevronDown,
  hint,
  error,
  isDisabled = false,
}: SelectFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { t } = useTranslation();
  const displayedText = value || placeholder || t('common.choose');
  return (
    <FieldFrame hint={hint} error={error} isDisabled={isDisabled}>
      <AppPressable
        aria-label={`${label}: ${displayedText}`}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.texts}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText color={value ? 'text' : 'textSecondary'} numberOfLines={2}>
            {displayedText}
          </AppText>
        </View>
        {!isDisabled && <Icon size={18} color={colors.textSecondary} />}
      </AppPressable>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 15,
    paddingVertical: 9,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
