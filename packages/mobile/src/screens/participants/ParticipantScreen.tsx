// One participant: their invitation, details and access.
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useParticipant } from '../../hooks/organizer/useParticipants';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/api/errors';
import { QueryContent } from '../common/QueryContent';
import { AccessActions } from './AccessActions';
import { InvitationSection } from './InvitationSection';
import { ParticipantDetails } from './ParticipantDetails';
import { ParticipantHeading } from './ParticipantHeading';

export function ParticipantScreen({
  navigation,
  route,
}: ScreenProps<'Participant'>): ReactNode {
  const { t } = useTranslation();
  const query = useParticipant(route.params.participantId);
  const refresh = usePullToRefresh(query.refetch);
  // The participant was erased, or merged into the membership of the user who redeemed the code.
  const isRemoved = hasErrorCode(query.error, 'not_found');

  useEffect(() => {
    if (isRemoved) {
      navigation.popTo('Participants');
    }
  }, [isRemoved, navigation]);

  return (
    <Screen
      isScrollable
      {...refresh}
      header={
        <ScreenHeader
          title={t('participants.detail.title')}
          trailing={
            query.data && (
              <IconButton
                icon={Pencil}
                label={t('participants.form.editTitle')}
                onPress={() =>
                  navigation.navigate('EditParticipant', route.params)
                }
              />
            )
          }
          onBack={() => navigation.goBack()}
        />
      }
    >
      <QueryContent query={query}>
        {participant => (
          <>
            <ParticipantHeading participant={participant} />
            {participant.active && participant.user === null && (
              <InvitationSection participant={participant} />
            )}
            <ParticipantDetails participant={participant} />
            <AccessActions
              participant={participant}
              onErased={() => navigation.popTo('Participants')}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
