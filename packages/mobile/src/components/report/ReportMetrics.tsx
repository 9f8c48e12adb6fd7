// The report's totals as two rows of tiles.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportTotals } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { MetricRow } from '../common/MetricRow';
import { MetricTile } from '../common/MetricTile';
import { formatCount, formatSeconds } from './reportFormats';

export function ReportMetrics({ totals }: { totals: ReportTotals }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.rows}>
      <MetricRow>
        <MetricTile
          variant="outlined"
          label={t('report.rides')}
          value={formatCount(totals.rideCount)}
        />
        <MetricTile
          variant="outlined"
          label={t('report.medianWait')}
          value={formatSeconds(totals.medianWaitSeconds)}
        />
        <MetricTile
          variant="outlined"
          label={t('report.noShows')}
          value={formatCount(totals.noShowCount)}
        />
      </MetricRow>
      <MetricRow>
        <MetricTile
          variant="outlined"
          label={t('report.passengers')}
          value={formatCount(totals.passengerCount)}
        />
        <MetricTile
          variant="outlined"
          label={t('report.p90Wait')}
          value={formatSeconds(totals.p90WaitSeconds)}
        />
        <MetricTile
          variant="outlined"
          label={t('report.cancelled')}
          value={formatCount(totals.cancelledCount)}
        />
      </MetricRow>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rows: { gap: spacing.sm },
}));
