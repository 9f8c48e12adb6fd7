// A vehicle's taken and free seats.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentBar } from './SegmentBar';

const MAX_SEGMENT_COUNT = 12;

const SEAT_COLORS = {
  regular: { taken: 'primary', over: 'danger', free: 'border' },
  inverse: {
    taken: 'primaryOnInverse',
    over: 'dangerOnInverse',
    free: 'trackOnInverse',
  },
} as const;

interface CapacityBarProps {
  capacity: number;
  /** Seats that are taken. */
  load: number;
  /** Seats that a ride under consideration would take. */
  addedLoad?: number;
  isOnInverse?: boolean;
}

export function CapacityBar({
  capacity,
  load,
  addedLoad = 0,
  isOnInverse = false,
}: CapacityBarProps): ReactNode {
  const { t } = useTranslation();
  const seatColors = SEAT_COLORS[isOnInverse ? 'inverse' : 'regular'];
  const isOverCapacity = load > capacity;
  // A capacity of 0 still draws an empty track.
  const seatCount = Math.max(capacity, load + addedLoad, 1);

  return (
    <SegmentBar
      accessibilityLabel={t(
        isOverCapacity ? 'ride.overCapacity' : 'ride.seatsTaken',
        { load, capacity },
      )}
      isContinuous={seatCount > MAX_SEGMENT_COUNT}
      runs={[
        {
          color: isOverCapacity ? seatColors.over : seatColors.taken,
          unitCount: load,
        },
        { color: 'primaryMuted', unitCount: addedLoad },
        { color: seatColors.free, unitCount: seatCount - load - addedLoad },
      ]}
    />
  );
}
