// The new, the updated or the invalid rows of a preview. It starts with the first few.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { TextButton } from '../../components/common/TextButton';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionHeading } from '../../components/lists/SectionHeading';
import type { ImportKind, ImportPreview } from '../../services/api/types';
import { PreviewRow } from './PreviewRow';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 50;

interface PreviewSectionProps {
  kind: ImportKind;
  section: 'problem' | 'updated' | 'new';
  preview: ImportPreview;
}

export function PreviewSection({
  kind,
  section,
  preview,
}: PreviewSectionProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`imports.sections.${section}`);
  // The server truncates the rows, but not their count.
  const rows = preview[`${section}Rows`];
  const totalCount = preview[`${section}Count`];
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const canShowMore = visibleCount < rows.length;

  if (totalCount === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {rows.slice(0, visibleCount).map(row => (
          <PreviewRow
            key={row.number}
            kind={kind}
            row={row}
            isUpdate={section === 'updated'}
            isCalendar={preview.isCalendar}
          />
        ))}
        {canShowMore && (
          <TextButton
            label={t('imports.showMore')}
            accessibilityLabel={`${t('imports.showMore')}: ${title}`}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
      {!canShowMore && totalCount > rows.length && (
        <AppText variant="secondary" color="textSecondary">
          {t('imports.unlistedRows', { rowCount: totalCount - rows.length })}
        </AppText>
      )}
    </>
  );
}
