// The loading state of the report.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { MetricRow } from '../common/MetricRow';
import { ListSkeleton } from '../feedback/ListSkeleton';
import { Skeleton } from '../feedback/Skeleton';

const TILE_COUNT = 6;

export function ReportSkeleton(): ReactNode {
  const styles = useStyles();
  const { radii } = useDesignTokens();
  return (
    <>
      <MetricRow>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <View key={index} style={styles.tile}>
            <Skeleton height={78} radius={radii.card} />
          </View>
        ))}
      </MetricRow>
      <Skeleton height={224} radius={radii.card} />
      <ListSkeleton rowCount={3} />
    </>
  );
}

const useStyles = createStyles(() => ({
  tile: { flexBasis: '30%', flexGrow: 1 },
}));
