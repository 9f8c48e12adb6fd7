// The handle of a PersistentSheet. A press resizes the sheet for users who cannot drag.
import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { SheetHandle } from '../sheets/SheetHandle';

const HIT_SLOP = 11;
const DRAG_THRESHOLD = 8;

export function SheetResizeHandle({
  restingIndex,
}: {
  restingIndex: number;
}): ReactNode {
  const { t } = useTranslation();
  const { animatedIndex, expand, snapToIndex } = useBottomSheet();
  const startYRef = useRef(0);

  const handlePressIn = ({ nativeEvent }: GestureResponderEvent) => {
    startYRef.current = nativeEvent.pageY;
  };

  const handlePress = ({ nativeEvent }: GestureResponderEvent) => {
    // The handle moves with the pointer, so a drag can also end as a press.
    if (Math.abs(nativeEvent.pageY - startYRef.current) > DRAG_THRESHOLD) {
      return;
    }
    if (Math.round(animatedIndex.get()) === restingIndex) {
      expand();
    } else {
      snapToIndex(restingIndex);
    }
  };

  return (
    <Pressable
      role="button"
      aria-label={t('map.resizeSheet')}
      hitSlop={HIT_SLOP}
      onPressIn={handlePressIn}
      onPress={handlePress}
    >
      <SheetHandle />
    </Pressable>
  );
}
