// Several vehicles that are too close to draw separately.
import { memo, type ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { RoundMarker } from './RoundMarker';

export const ClusterMarker = memo(function ClusterMarker({
  count,
}: {
  count: number;
}): ReactNode {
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
});
