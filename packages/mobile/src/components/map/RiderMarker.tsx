// A rider who shares their location.
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useDesignTokens } from '../../context/AppearanceContext';
import { RoundMarker } from './RoundMarker';

export function RiderMarker({
  isStale = false,
}: {
  isStale?: boolean;
}): ReactNode {
  const { colors } = useDesignTokens();
  return (
    <RoundMarker color={isStale ? 'markerStale' : 'markerRider'}>
      <User size={18} color={colors.onBrand} />
    </RoundMarker>
  );
}
