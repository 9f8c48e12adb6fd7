// A participant's role.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../services/api/types';
import type { Tone } from '../../theme/tones';
import { Pill } from '../common/Pill';

const ROLE_TONES: Record<Role, Tone> = {
  rider: 'primary',
  driver: 'success',
  coordinator: 'warning',
  organizer: 'neutral',
};

export function RolePill({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={ROLE_TONES[role]} label={t(`people.roles.${role}`)} />;
}
