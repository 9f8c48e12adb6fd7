// A row of a list or menu. Its container supplies the side padding.
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import type { Tone } from '../../theme/tones';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

const TEXT_COLORS = {
  regular: { title: 'text', detail: 'textSecondary' },
  disabled: { title: 'textSecondary', detail: 'textSecondary' },
  inverse: { title: 'onInverse', detail: 'onInverseSecondary' },
} as const;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  leading?: ReactNode;
  /** May contain a button only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row. */
  hasChevron?: boolean;
  isDanger?: boolean;
  isDisabled?: boolean;
  isOnInverse?: boolean;
  accessibilityLabel?: string;
  /** Shown beneath the title and subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDanger = false,
  isDisabled = false,
  isOnInverse = false,
  accessibilityLabel,
  children,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const state = isDisabled ? 'disabled' : 'regular';
  const textColors = TEXT_COLORS[isOnInverse ? 'inverse' : state];
  // A value that does not fit beside a lone title moves beneath it.
  const canValueWrap = !!value && !subtitle && !children;

  const content = (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      {leading}
      <View style={[styles.body, canValueWrap && styles.wrappingBody]}>
        <View style={canValueWrap ? styles.loneTitle : styles.texts}>
          <AppText
            variant="bodyStrong"
            color={isDanger && !isDisabled ? 'danger' : textColors.title}
          >
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="secondary" color={textColors.detail}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {!!value && (
          <AppText
            variant="secondary"
            color={textColors.detail}
            style={!canValueWrap && styles.value}
          >
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && !isDisabled && (
        <ChevronRight size={18} color={colors[textColors.detail]} />
      )}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
    >
      {content}
    </AppPressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 62,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  wrappingBody: { flexWrap: 'wrap', justifyContent: 'space-between' },
  texts: { flex: 1 },
  loneTitle: { maxWidth: '100%' },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
