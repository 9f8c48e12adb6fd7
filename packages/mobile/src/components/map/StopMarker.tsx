// A stop's name on the map.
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
    </View>
  );
});

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  // The native map crops a marker whose root has no fixed size.
  root: {
    width: 176,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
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
