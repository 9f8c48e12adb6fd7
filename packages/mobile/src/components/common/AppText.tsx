// Text in one of the type styles and palette colours.
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import type { ColorName } from '../../theme/palettes';
import type { TextVariant } from '../../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, typography } = useDesignTokens();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
