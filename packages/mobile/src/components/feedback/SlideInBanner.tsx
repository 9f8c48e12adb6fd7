// An in-app notification. Give each one its own React key, so that it animates and is timed anew.
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceProgress } from '../../hooks/ui/useEntranceProgress';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import { createStyles } from '../../theme/createStyles';
import type { Tone } from '../../theme/tones';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';

const DISPLAY_DURATION_MS = 6000;
const SLIDE_DISTANCE = 160;

interface SlideInBannerProps {
  title: string;
  body?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Defaults to `onDismiss`. */
  onPress?: () => void;
  /** Called by the close button and after the display duration. */
  onDismiss: () => void;
}

export function SlideInBanner({
  title,
  body = '',
  icon = Bell,
  tone = 'primary',
  onDismiss,
  onPress = onDismiss,
}: SlideInBannerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));
  useScreenReaderMessage(`${title}. ${body}`);

  const handleTimeout = useEffectEvent(onDismiss);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View role="status" style={[styles.banner, { top }, slideStyle]}>
      <AppPressable onPress={onPress} style={styles.content}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          {!!body && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={3}
            >
              {body}
            </AppText>
          )}
        </View>
      </AppPressable>
      <IconButton
        icon={X}
        label={t('common.dismissNotification')}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
}));
