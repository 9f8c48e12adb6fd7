// A ride's status as a word on its colour.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RideStatus } from '../../services/api/types';
import { Pill } from '../common/Pill';

const STATUS_TONES = {
  requested: 'warning',
  assigned: 'primary',
  picked_up: 'success',
  arrived: 'success',
  cancelled: 'neutral',
  no_show: 'danger',
} as const;

interface StatusPillProps {
  status: RideStatus;
  /** Follows the status, as in "Picked up 14:41". */
  timeText?: string;
}

export function StatusPill({ status, timeText }: StatusPillProps): ReactNode {
  const { t } = useTranslation();
  const statusText = t(`ride.status.${status}`);
  return (
    <Pill
      tone={STATUS_TONES[status]}
      label={timeText ? `${statusText} ${timeText}` : statusText}
    />
  );
}
