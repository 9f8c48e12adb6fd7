// The padding that keeps content at the bottom of the window clear of the home indicator.
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDesignTokens } from '../../context/AppearanceContext';

export function useBottomPadding(): number {
  const { spacing } = useDesignTokens();
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}
