// The loading state of a list.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { RowGroup } from '../lists/RowGroup';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  /** Draws the card of a RowGroup around the rows. */
  isGrouped?: boolean;
}

export function ListSkeleton({
  rowCount = 4,
  isGrouped = true,
}: ListSkeletonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={38} height={38} radius={10} />
      <View style={styles.lines}>
        <Skeleton width="65%" height={14} />
        <Skeleton width="40%" height={10} />
      </View>
    </View>
  ));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
    >
      {isGrouped ? <RowGroup>{rows}</RowGroup> : rows}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
