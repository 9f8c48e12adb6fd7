// A vehicle on the map.
import BusFront from 'lucide-react-native/icons/bus-front';
import { memo, type ReactNode } from 'react';
import { useDesignTokens } from '../../context/AppearanceContext';
import { RoundMarker } from './RoundMarker';

const STATE_COLORS = {
  busy: 'brand',
  idle: 'markerIdle',
  stale: 'markerStale',
} as const;

export type VehicleMarkerState = keyof typeof STATE_COLORS;

export const VehicleMarker = memo(function VehicleMarker({
  state,
}: {
  state: VehicleMarkerState;
}): ReactNode {
  const { colors } = useDesignTokens();
  return (
    <RoundMarker color={STATE_COLORS[state]}>
      <BusFront size={18} color={colors.onBrand} />
    </RoundMarker>
  );
});
