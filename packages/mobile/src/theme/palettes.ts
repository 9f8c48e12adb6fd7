// Colour tokens of the light and dark appearance.

export const lightPalette = {
  background: '#F5F6F9',
  card: '#FFFFFF',
  fill: '#EDEFF4',
  border: '#E2E4EA',
  inverseCard: '#14161A',
  onInverse: '#F5F6F9',
  onInverseSecondary: '#B4B9C3',
  text: '#14161A',
  textSecondary: '#5F6570',
  primary: '#0761E0',
  primaryTint: '#E6F0FE',
  onPrimary: '#FFFFFF',
  success: '#137A3A',
  successTint: '#E2F5E8',
  warning: '#8F5300',
  warningTint: '#FFF1D6',
  danger: '#C4261D',
  dangerTint: '#FDE9E7',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#0F1012',
  card: '#1C1D21',
  fill: '#2A2C31',
  border: '#303238',
  inverseCard: '#2A2C31',
  onInverse: '#F5F6F9',
  onInverseSecondary: '#B4B9C3',
  text: '#F5F6F9',
  textSecondary: '#A2A8B3',
  primary: '#5AA2FF',
  primaryTint: '#14294A',
  onPrimary: '#06152B',
  success: '#4CD477',
  successTint: '#12301C',
  warning: '#FFC24B',
  warningTint: '#382A0C',
  danger: '#FF7A70',
  dangerTint: '#3D1714',
};
