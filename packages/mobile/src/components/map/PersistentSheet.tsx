// The draggable sheet of a MapSheetLayout. It cannot be closed.
import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { SheetResizeHandle } from './SheetResizeHandle';

const RECOVERY_DELAY_MS = 1000;

export interface MapSheetHandle {
  /** Moves the sheet to its highest snap point. */
  expand: () => void;
}

interface PersistentSheetProps {
  ref?: Ref<MapSheetHandle>;
  snapHeights: number[];
  initialSnapIndex: number;
  children: ReactNode;
}

export function PersistentSheet({
  ref,
  snapHeights,
  initialSnapIndex,
  children,
}: PersistentSheetProps): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const targetIndexRef = useRef(initialSnapIndex);

  useImperativeHandle(
    ref,
    () => ({
      expand: () => sheetRef.current?.expand(),
    }),
    [],
  );

  // With Reanimated 4 and a busy JS thread, the sheet can mount off screen on Android.
  useEffect(() => {
    const timer = setTimeout(
      () => sheetRef.current?.snapToIndex(targetIndexRef.current),
      RECOVERY_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  const renderHandle = useCallback(
    () => <SheetResizeHandle restingIndex={initialSnapIndex} />,
    [initialSnapIndex],
  );

  const handleAnimate = (_fromIndex: number, toIndex: number) => {
    targetIndexRef.current = Math.max(toIndex, 0);
  };

  return (
    <BottomSheet
      ref={sheetRef}
      index={initialSnapIndex}
      snapPoints={snapHeights}
      animateOnMount={false}
      enableDynamicSizing={false}
      // The defaults merge the content into one element with an English label.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      backgroundComponent={SheetBackground}
      handleComponent={renderHandle}
      onAnimate={handleAnimate}
    >
      {children}
    </BottomSheet>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  background: {
    borderTopWidth: 1,
    borderColor: colors.floatingBorder,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
