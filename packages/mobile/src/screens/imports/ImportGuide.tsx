// Explains the columns that a file needs, and offers the template.
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useShareImportTemplate } from '../../hooks/organizer/useFileImport';
import type { ImportKind } from '../../services/api/types';
import { ErrorNotice } from '../common/ErrorNotice';

const COLUMNS = {
  participants: {
    required: ['name'],
    optional: ['email', 'phone', 'role', 'groups', 'locale'],
  },
  vehicles: {
    required: ['plate', 'label', 'seats'],
    optional: ['driver_membership_id'],
  },
  stops: {
    required: ['stopName', 'lat', 'lng'],
    optional: ['kind', 'meeting_note'],
  },
  matches: {
    required: ['title', 'starts_at', 'stop_id'],
    optional: ['groups'],
  },
} as const;

export function ImportGuide({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const template = useShareImportTemplate(kind);

  function renderColumns(section: 'required' | 'optional'): ReactNode {
    return (
      <>
        <SectionHeading title={t(`imports.guide.${section}`)} />
        <RowGroup>
          {COLUMNS[kind][section].map(column => (
            <ListRow
              key={column}
              title={t(`imports.columns.${column}`)}
              subtitle={t(`imports.hints.${column}`)}
            />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <>
      <AppText color="textSecondary">
        {t(
          kind === 'matches'
            ? 'imports.guide.introWithCalendar'
            : 'imports.guide.intro',
        )}
      </AppText>
      <Button
        variant="tinted"
        icon={Download}
        label={t('imports.guide.template')}
        isLoading={template.isPending}
        onPress={() => template.mutate()}
      />
      <ErrorNotice error={template.error} />
      {renderColumns('required')}
      {renderColumns('optional')}
    </>
  );
}
