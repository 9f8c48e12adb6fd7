// A row of the file: its problem, what it changes, or its new values.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/lists/ListRow';
import { RolePill } from '../../components/organizer/RolePill';
import { useMembership } from '../../context/ActiveEventContext';
import { useDesignTokens } from '../../context/AppearanceContext';
import type { ImportKind, ImportRow, Role } from '../../services/api/types';
import { describeChange, describeProblem, formatValue } from './importTexts';

interface PreviewRowProps {
  kind: ImportKind;
  row: ImportRow;
  isUpdate: boolean;
  isCalendar: boolean;
}

export function PreviewRow({
  kind,
  row: { number, label, changes, problem },
  isUpdate,
  isCalendar,
}: PreviewRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useDesignTokens();
  const { timezone } = useMembership().event;

  if (problem) {
    const position = t(isCalendar ? 'imports.entry' : 'imports.row', {
      number,
    });
    return (
      <ListRow
        title={label ? `${position} · ${label}` : position}
        subtitle={describeProblem(problem, kind)}
        trailing={<CircleAlert size={20} color={colors.danger} />}
      />
    );
  }
  if (isUpdate) {
    const lines = changes.map(change => describeChange(change, kind, timezone));
    return <ListRow title={label} subtitle={lines.join('\n')} />;
  }
  const role = changes.find(({ column }) => column === 'role');
  const groups = changes.find(({ column }) => column === 'groups');
  const details = changes
    .filter(change => change !== role && change !== groups)
    .map(({ column, value }) => formatValue(column, value, timezone))
    .join(' · ');
  return (
    <ListRow
      title={label}
      subtitle={[details, groups?.value].filter(Boolean).join('\n')}
      trailing={role && <RolePill role={role.value as Role} />}
    />
  );
}
