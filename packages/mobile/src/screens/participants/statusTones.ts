// The colour of each participant status.
import type { ParticipantStatus } from '../../services/api/types';
import type { Tone } from '../../theme/tones';

export const STATUS_TONES: Record<ParticipantStatus, Tone> = {
  not_mailed: 'neutral',
  invited: 'warning',
  undeliverable: 'danger',
  code_revoked: 'neutral',
  joined: 'success',
  deactivated: 'danger',
  deletion_requested: 'danger',
};
