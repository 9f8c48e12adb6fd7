// Invites a participant, and then shows their personal code.
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { ParticipantForm } from './ParticipantForm';

export function InviteParticipantScreen({
  navigation,
  route,
}: ScreenProps<'InviteParticipant'>): ReactNode {
  return (
    <ParticipantForm
      initialRole={route.params?.role}
      onSaved={participantId =>
        navigation.replace('Participant', { participantId })
      }
    />
  );
}
