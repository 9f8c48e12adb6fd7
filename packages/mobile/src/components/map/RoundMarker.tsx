// The ringed disc that vehicle, rider and cluster markers share.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import type { ColorName } from '../../theme/palettes';

interface RoundMarkerProps {
  color: ColorName;
  children: ReactNode;
}

export function RoundMarker({ color, children }: RoundMarkerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  return (
    <View collapsable={false} style={styles.root}>
      <View style={[styles.disc, { backgroundColor: colors[color] }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  // The native map crops a marker whose root has no fixed size.
  root: { width: 48, height: 48, padding: spacing.xs },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.onBrand,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
}));
