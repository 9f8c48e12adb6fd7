// The scrim and the animated panel inside a ModalSheet.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../../hooks/ui/useBottomPadding';
import { useEntranceProgress } from '../../hooks/ui/useEntranceProgress';
import { useStatusBannerHeight } from '../../hooks/ui/useStatusBannerHeight';
import { useSwipeToDismiss } from '../../hooks/ui/useSwipeToDismiss';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { SheetHandle } from './SheetHandle';

export interface ModalSheetPanelProps {
  /** Called by the scrim, a downward swipe and Android back. */
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  /** Pinned beneath the scrolling content. */
  footer?: ReactNode;
  /** Set to false when the content is a list, which scrolls by itself. */
  isScrollable?: boolean;
  /** Fills the available height. A FlashList needs it, and it keeps a filtered list steady. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

export function ModalSheetPanel({
  onClose,
  title,
  subtitle,
  illustration,
  footer,
  isScrollable = true,
  isFullHeight = false,
  children,
}: ModalSheetPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const paddingTop = useSafeAreaInsets().top + useStatusBannerHeight();
  const paddingBottom = useBottomPadding();
  const progress = useEntranceProgress();
  const { dragOffset, dragHandlers } = useSwipeToDismiss(onClose);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - progress.get()) * windowHeight + dragOffset.get() },
    ],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { paddingTop }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}
      />
      <AppPressable
        aria-label={t('common.dismiss')}
        onPress={onClose}
        style={[styles.dismissArea, !isFullHeight && styles.fill]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isFullHeight && styles.fill,
          { paddingBottom },
          slideStyle,
        ]}
      >
        <View {...dragHandlers} style={styles.header}>
          <SheetHandle />
          {!!illustration && (
            <View style={styles.illustration}>{illustration}</View>
          )}
          {!!title && (
            <View style={styles.titles}>
              <AppText
                role="heading"
                variant="title"
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </AppText>
              {!!subtitle && (
                <AppText variant="secondary" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </View>
          )}
        </View>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.staticContent]}>{children}</View>
        )}
        {!!footer && (
          <View style={[styles.content, styles.footer]}>{footer}</View>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  dismissArea: { minHeight: sizes.touchTarget },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingHorizontal: sizes.sheetPadding, userSelect: 'none' },
  illustration: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  titles: { gap: 2, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: sizes.sheetPadding },
  staticContent: { flexGrow: 1, flexShrink: 1 },
  footer: { paddingTop: spacing.lg },
}));
