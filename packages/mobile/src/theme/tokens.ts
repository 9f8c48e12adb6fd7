// Design tokens: one object for each appearance.
import { darkPalette, lightPalette, type Palette } from './palettes';

// Android resolves a font by its file name, so styles set no fontWeight.
const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  button: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  secondaryMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};

const metrics = {
  fonts,
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  radii: { field: 12, button: 14, card: 16, sheet: 22, pill: 999 },
  sizes: { touchTarget: 44, button: 54, driverAction: 64, sheetPadding: 20 },
  opacities: { pressed: 0.7, disabled: 0.45 },
  shadows: { raised: '0 1px 3px #00000024', floating: '0 2px 8px #00000029' },
};

export type TextVariant = keyof typeof typography;
export type DesignTokens = typeof metrics & {
  colors: Palette;
  isDark: boolean;
};

export const lightTokens: DesignTokens = {
  ...metrics,
  colors: lightPalette,
  isDark: false,
};
export const darkTokens: DesignTokens = {
  ...metrics,
  colors: darkPalette,
  isDark: true,
};
