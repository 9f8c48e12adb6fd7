// The amber strip above all screens. It takes over the top safe area from its children.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useDesignTokens } from '../../context/AppearanceContext';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import { StatusBannerHeightContext } from '../../hooks/ui/useStatusBannerHeight';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

interface StatusBannerProps {
  /** Null hides the strip. */
  message: string | null;
  /** The screens beneath the strip. */
  children: ReactNode;
}

export function StatusBanner({
  message,
  children,
}: StatusBannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const isVisible = message !== null;
  const childInsets = useMemo(
    () => (isVisible ? { ...insets, top: 0 } : insets),
    [insets, isVisible],
  );
  useScreenReaderMessage(message);

  return (
    <View style={styles.container}>
      {isVisible && (
        <View
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
          style={[styles.strip, { paddingTop: insets.top }]}
        >
          <View accessible role="status" style={styles.content}>
            <CloudOff size={17} color={colors.warning} />
            <AppText
              variant="secondaryStrong"
              color="warning"
              maxFontSizeMultiplier={1.4}
              style={styles.message}
            >
              {message}
            </AppText>
          </View>
        </View>
      )}
      <StatusBannerHeightContext value={isVisible ? height : 0}>
        <SafeAreaInsetsContext value={childInsets}>
          {children}
        </SafeAreaInsetsContext>
      </StatusBannerHeightContext>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: { flex: 1 },
  strip: { backgroundColor: colors.warningTint },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  message: { flexShrink: 1 },
}));
