// Declares a style sheet as a function of the design tokens.
import { StyleSheet } from 'react-native';
import { useDesignTokens } from '../context/AppearanceContext';
import { darkTokens, lightTokens, type DesignTokens } from './tokens';

/** Returns a hook that selects the style sheet of the current appearance. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (tokens: DesignTokens) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTokens));
  const darkStyles = StyleSheet.create(buildStyles(darkTokens));
  return function useStyles() {
    return useDesignTokens().isDark ? darkStyles : lightStyles;
  };
}
