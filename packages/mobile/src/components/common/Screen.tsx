// The frame of a screen: safe areas, header, content, pinned footer and keyboard avoidance.
import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDesignTokens } from '../../context/AppearanceContext';
import { useBottomPadding } from '../../hooks/ui/useBottomPadding';
import { useStatusBannerHeight } from '../../hooks/ui/useStatusBannerHeight';
import { createStyles } from '../../theme/createStyles';

export type ScrollHandle = ComponentRef<typeof ScrollView>;

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Leave unset when the content is a list, which scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollHandle>;
  /** Side padding, and a gap between the children. */
  isPadded?: boolean;
  /** A tab bar below the screen already covers the bottom safe area. */
  hasTabBar?: boolean;
  isRefreshing?: boolean;
  /** Enables pull to refresh; requires `isScrollable`. */
  onRefresh?: () => void;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = false,
  scrollRef,
  isPadded = true,
  hasTabBar = false,
  isRefreshing = false,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { colors, spacing } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const bannerHeight = useStatusBannerHeight();
  const windowBottomPadding = useBottomPadding();
  const paddingBottom = hasTabBar ? spacing.lg : windowBottomPadding;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={bannerHeight}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.textSecondary}
                colors={[colors.brand]}
              />
            )
          }
          contentContainerStyle={[
            styles.scrollContent,
            isPadded && styles.padded,
            !footer && { paddingBottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View
          style={[
            styles.fill,
            isPadded && styles.padded,
            !footer && !hasTabBar && { paddingBottom: insets.bottom },
          ]}
        >
          {children}
        </View>
      )}
      {!!footer && (
        <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.md },
  padded: { paddingHorizontal: spacing.lg, gap: spacing.md },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    gap: spacing.md,
  },
}));
