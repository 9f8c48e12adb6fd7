// A stop on the map. Its name is above the point, so that a vehicle at the stop does not cover it.
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import type { StopKind } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { STOP_ICONS } from '../ride/stopIcons';

interface StopMarkerProps {
  name: string;
  kind: StopKind;
}

export const StopMarker = memo(function StopMarker({
  name,
  kind,
}: StopMarkerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const Icon = STOP_ICONS[kind];
  return (
    <View collapsable={false} style={styles.root}>
      <View style={styles.stem} />
      <View style={styles.label}>
        <Icon size={14} color={colors.text} />
        <AppText
          variant="captionStrong"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.name}
        >
          {name}
        </AppText>
      </View>
      <View style={styles.point} />
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  // The native map crops a marker whose root has no fixed size.
  root: {
    width: 176,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
  },
  point: {
    width: 14,
    height: 14,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  stem: {
    position: 'absolute',
    top: 32,
    width: 2,
    height: 20,
    backgroundColor: colors.text,
  },
  label: {
    position: 'absolute',
    top: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    height: 28,
    paddingHorizontal: 9,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  name: { maxWidth: 124 },
}));
