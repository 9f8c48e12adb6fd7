// A decorative icon on a tinted square or circle.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { TONE_COLORS, type Tone } from '../../theme/tones';

const SIZES = {
  small: { tileSize: 38, iconSize: 20, cornerRadius: 10 },
  medium: { tileSize: 54, iconSize: 26, cornerRadius: 14 },
  large: { tileSize: 96, iconSize: 40, cornerRadius: 24 },
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZES;
  isRound?: boolean;
}

export function IconTile({
  icon: Icon,
  tone = 'neutral',
  size = 'small',
  isRound = false,
}: IconTileProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { background, foreground } = TONE_COLORS[tone];
  const { tileSize, iconSize, cornerRadius } = SIZES[size];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: tileSize,
          height: tileSize,
          borderRadius: isRound ? tileSize / 2 : cornerRadius,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon size={iconSize} color={colors[foreground]} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
}));
