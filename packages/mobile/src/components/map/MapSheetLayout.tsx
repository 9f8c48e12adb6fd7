// A full-bleed map under floating controls and a persistent sheet.
import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapViewProps } from '../../adapters/dependencies';
import { useDesignTokens } from '../../context/AppearanceContext';
import { useBottomPadding } from '../../hooks/ui/useBottomPadding';
import { createStyles } from '../../theme/createStyles';
import { PersistentSheet, type MapSheetHandle } from './PersistentSheet';

export type { MapSheetHandle };

const DEFAULT_SNAP_POINTS = [0.25, 0.62, 1];

interface MapSheetLayoutProps {
  ref?: Ref<MapSheetHandle>;
  /** Receives the heights that the controls and the resting sheet cover. */
  renderMap: (padding: MapViewProps['padding']) => ReactNode;
  topLeading?: ReactNode;
  topTrailing?: ReactNode;
  /** Ascending fractions of the height between the top controls and the footer. The sheet rests at the second highest. */
  snapPoints?: number[];
  /** The primary action. It is outside the sheet, so it stays reachable if the sheet fails to open. */
  footer?: ReactNode;
  /** A SheetScrollView or a SheetList, optionally after a SheetHeader. */
  children: ReactNode;
}

export function MapSheetLayout({
  ref,
  renderMap,
  topLeading,
  topTrailing,
  snapPoints = DEFAULT_SNAP_POINTS,
  footer,
  children,
}: MapSheetLayoutProps): ReactNode {
  const styles = useStyles();
  const { sizes, spacing } = useDesignTokens();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const [mapHeight, setMapHeight] = useState(0);
  const controlsHeight = top + sizes.touchTarget + 2 * spacing.md;
  const initialSnapIndex = snapPoints.length - 2;
  const snapHeights = snapPoints.map(fraction =>
    Math.round(fraction * (mapHeight - controlsHeight)),
  );

  // The sheet can miss a change of its snap points while it mounts, so it waits for the layout.
  const isMeasured = mapHeight > controlsHeight;

  const handleMapHeightChange = (height: number) => {
    // The sheet throws on a snap point that is not positive.
    if (height > controlsHeight) {
      setMapHeight(height);
    }
  };

  return (
    <View style={styles.container}>
      <View
        onLayout={event =>
          handleMapHeightChange(event.nativeEvent.layout.height)
        }
        style={styles.container}
      >
        {isMeasured &&
          renderMap({
            top: controlsHeight,
            bottom: snapHeights[initialSnapIndex] ?? 0,
          })}
        <View style={[styles.controls, { top }]}>
          {topLeading}
          <View style={styles.trailingControls}>{topTrailing}</View>
        </View>
        {isMeasured && (
          <PersistentSheet
            ref={ref}
            snapHeights={snapHeights}
            initialSnapIndex={initialSnapIndex}
          >
            {children}
          </PersistentSheet>
        )}
      </View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  container: { flex: 1, backgroundColor: colors.card, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  trailingControls: {
    flexDirection: 'row',
    gap: spacing.md,
    marginLeft: 'auto',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.sheetPadding,
    paddingTop: spacing.md,
  },
}));
