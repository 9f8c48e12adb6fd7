// The choices that the participant filters and the participant form share.
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/sheets/OptionRow';
import { ROLES } from '../../helpers/roles';
import { useGroups } from '../../hooks/event/useGroups';
import type { Role } from '../../services/api/types';

export function useRoleOptions(): Option<Role>[] {
  const { t } = useTranslation();
  return ROLES.map(role => ({
    value: role,
    label: t(`people.roles.${role}`),
    subtitle: t(`participants.roleDescriptions.${role}`),
  }));
}

export function useGroupOptions(): Option<string>[] {
  const { data: groups = [] } = useGroups();
  return groups.map(({ id, name }) => ({ value: id, label: name }));
}
