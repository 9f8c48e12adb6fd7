// Several vehicles that are too close to draw separately.
import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { RoundMarker } from './RoundMarker';

export function ClusterMarker({ count }: { count: number }): ReactNode {
  return (
    <RoundMarker color="markerCluster">
      <AppText
        variant="secondaryStrong"
        color="onBrand"
        allowFontScaling={false}
      >
        {count}
      </AppText>
    </RoundMarker>
  );
}
