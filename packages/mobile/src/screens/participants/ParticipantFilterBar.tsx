// Narrows the participant list by role, status and group.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../components/inputs/ChipBar';
import { FilterChip } from '../../components/organizer/FilterChip';
import type { ParticipantFilters } from '../../hooks/organizer/useParticipants';
import type { ParticipantStatus } from '../../services/api/types';
import { useGroupOptions, useRoleOptions } from './participantOptions';

const STATUSES: ParticipantStatus[] = [
  'not_mailed',
  'invited',
  'undeliverable',
  'code_revoked',
  'joined',
  'deactivated',
  'deletion_requested',
];

interface ParticipantFilterBarProps {
  filters: ParticipantFilters;
  onChange: (filters: ParticipantFilters) => void;
}

export function ParticipantFilterBar({
  filters,
  onChange,
}: ParticipantFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const roleOptions = useRoleOptions();
  const groupOptions = useGroupOptions();

  return (
    <ChipBar>
      <FilterChip
        label={t('participants.fields.role')}
        options={roleOptions}
        value={filters.role ?? null}
        onChange={role => onChange({ ...filters, role })}
      />
      <FilterChip
        label={t('participants.fields.status')}
        options={STATUSES.map(status => ({
          value: status,
          label: t(`participants.statuses.${status}`),
        }))}
        value={filters.status ?? null}
        onChange={status => onChange({ ...filters, status })}
      />
      {groupOptions.length > 0 && (
        <FilterChip
          label={t('participants.fields.group')}
          options={groupOptions}
          value={filters.groupId ?? null}
          onChange={groupId => onChange({ ...filters, groupId })}
        />
      )}
    </ChipBar>
  );
}
