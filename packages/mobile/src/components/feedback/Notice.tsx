// A tinted message with an optional action.
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import { createStyles } from '../../theme/createStyles';
import { TONE_COLORS } from '../../theme/tones';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';

const NOTICE_TONES = {
  info: { ...TONE_COLORS.primary, defaultIcon: Info },
  neutral: { ...TONE_COLORS.neutral, defaultIcon: Info },
  success: { ...TONE_COLORS.success, defaultIcon: CircleCheck },
  warning: { ...TONE_COLORS.warning, defaultIcon: TriangleAlert },
  danger: { ...TONE_COLORS.danger, defaultIcon: CircleAlert },
};

interface NoticeProps {
  title?: string;
  message: string;
  tone?: keyof typeof NOTICE_TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  actionPlacement?: 'inline' | 'beneath';
  numberOfLines?: number;
}

export function Notice({
  title,
  message,
  tone = 'info',
  icon,
  action,
  actionPlacement = 'inline',
  numberOfLines,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { background, foreground, defaultIcon } = NOTICE_TONES[tone];
  const Icon = icon ?? defaultIcon;
  const isError = tone === 'danger';
  const isInline = actionPlacement === 'inline';
  useScreenReaderMessage(isError ? [title, message].join(' ').trim() : null);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon size={19} color={colors[foreground]} />
      <View style={[styles.body, isInline && styles.inlineBody]}>
        <AppText
          variant={title ? 'secondary' : 'secondaryMedium'}
          color={foreground}
          numberOfLines={numberOfLines}
          style={isInline && styles.inlineMessage}
        >
          {!!title && (
            <AppText variant="secondaryStrong" color={foreground}>
              {`${title}\n`}
            </AppText>
          )}
          {message}
        </AppText>
        {action && (
          <TextButton
            {...action}
            size="small"
            color={foreground}
            isUnderlined={!isInline}
            style={[styles.action, isInline && styles.inlineAction]}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.field,
  },
  body: { flex: 1, gap: spacing.sm },
  inlineBody: { flexDirection: 'row' },
  inlineMessage: { flex: 1 },
  // The touch target extends into the padding, so that the notice stays compact.
  action: {
    alignSelf: 'flex-start',
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  inlineAction: {
    alignSelf: 'center',
    alignItems: 'flex-end',
    maxWidth: '45%',
  },
}));
