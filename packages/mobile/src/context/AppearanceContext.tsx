// Resolves the appearance preference to design tokens.
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Appearance } from '../services/preferences';
import { darkTokens, lightTokens, type DesignTokens } from '../theme/tokens';
import { createRequiredContext } from './createRequiredContext';

interface AppearanceProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

const [AppearanceContext, useDesignTokens] =
  createRequiredContext<DesignTokens>('AppearanceProvider');

export { useDesignTokens };

export function AppearanceProvider({
  appearance,
  children,
}: AppearanceProviderProps): ReactNode {
  const deviceScheme = useColorScheme();
  const scheme = appearance === 'device' ? deviceScheme : appearance;
  return (
    <AppearanceContext value={scheme === 'dark' ? darkTokens : lightTokens}>
      {children}
    </AppearanceContext>
  );
}
