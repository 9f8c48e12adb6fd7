// A round button that shows an icon and an optional count.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from './AppPressable';
import { CountBadge } from './CountBadge';

const VARIANT_COLORS = {
  fill: { background: 'fill', foreground: 'text' },
  floating: { background: 'card', foreground: 'text' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Unread items; appended to `label`. */
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'fill',
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { t } = useTranslation();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <AppPressable
      aria-label={
        badgeCount > 0
          ? t('common.labelWithUnread', { label, unreadCount: badgeCount })
          : label
      }
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        variant === 'floating' && styles.floating,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <Icon size={20} color={colors[foreground]} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </AppPressable>
  );
}

const useStyles = createStyles(
  ({ colors, opacities, radii, shadows, sizes }) => ({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    floating: {
      borderWidth: 1,
      borderColor: colors.floatingBorder,
      boxShadow: shadows.floating,
    },
    disabled: { opacity: opacities.disabled },
    badge: { position: 'absolute', top: -2, right: -2 },
  }),
);
