// Edits the participant that the screen beneath has loaded.
import type { ReactNode } from 'react';
import { useParticipant } from '../../hooks/organizer/useParticipants';
import type { ScreenProps } from '../../navigation/types';
import { QueryContent } from '../common/QueryContent';
import { ParticipantForm } from './ParticipantForm';

export function EditParticipantScreen({
  navigation,
  route,
}: ScreenProps<'EditParticipant'>): ReactNode {
  const query = useParticipant(route.params.participantId);
  return (
    <QueryContent query={query}>
      {participant => (
        <ParticipantForm
          participant={participant}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryContent>
  );
}
