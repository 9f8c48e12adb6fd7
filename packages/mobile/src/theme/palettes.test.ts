import { darkPalette, lightPalette, type ColorName } from './palettes';
import { TONE_COLORS } from './tones';

type ColorPair = [foreground: ColorName, background: ColorName];

const SURFACES: ColorName[] = ['background', 'card', 'fill'];
const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'primary',
  'success',
  'warning',
  'danger',
];

const TEXT_PAIRS: ColorPair[] = [
  ...TEXT_COLORS.flatMap(color =>
    SURFACES.map((surface): ColorPair => [color, surface]),
  ),
  ...Object.values(TONE_COLORS).map((tone): ColorPair => [
    tone.foreground,
    tone.background,
  ]),
  ['onPrimary', 'primary'],
  ['onInverse', 'inverseCard'],
  ['onInverseSecondary', 'inverseCard'],
  ['primaryOnInverse', 'inverseCard'],
  ['successOnInverse', 'inverseCard'],
  ['warningOnInverse', 'inverseCard'],
  ['dangerOnInverse', 'inverseCard'],
  ['onBrand', 'badge'],
  ['onBrand', 'markerCluster'],
  ['onPlate', 'plate'],
];

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const readChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5)
  );
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (foreground, background) => {
      const ratio = getContrastRatio(palette[foreground], palette[background]);

      expect(ratio).toBeGreaterThanOrEqual(4.5);
    },
  );
});
