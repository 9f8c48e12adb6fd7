// The row counts of a preview or a result.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricRow } from '../../components/common/MetricRow';
import { MetricTile } from '../../components/common/MetricTile';
import { Notice } from '../../components/feedback/Notice';
import type { ImportCounts } from '../../services/api/types';

const TILES = [
  { name: 'newCount', tone: 'success' },
  { name: 'updatedCount', tone: 'primary' },
  { name: 'problemCount', tone: 'danger' },
] as const;

export function countRows(counts: ImportCounts): number {
  const { newCount, updatedCount, unchangedCount, problemCount } = counts;
  return newCount + updatedCount + unchangedCount + problemCount;
}

export function ImportMetrics({ counts }: { counts: ImportCounts }): ReactNode {
  const { t } = useTranslation();
  const { unchangedCount } = counts;
  return (
    <>
      <MetricRow>
        {TILES.map(({ name, tone }) => (
          <MetricTile
            key={name}
            value={String(counts[name])}
            label={t(`imports.counts.${name}`)}
            tone={counts[name] > 0 ? tone : 'neutral'}
          />
        ))}
      </MetricRow>
      {unchangedCount > 0 && (
        <Notice
          tone={unchangedCount === countRows(counts) ? 'success' : 'neutral'}
          message={t('imports.unchanged', { count: unchangedCount })}
        />
      )}
    </>
  );
}
