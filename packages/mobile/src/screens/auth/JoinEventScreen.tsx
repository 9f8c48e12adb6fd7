// Joins a further event.
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { InviteCodeForm } from './InviteCodeForm';

export function JoinEventScreen({
  navigation,
}: ScreenProps<'JoinEvent'>): ReactNode {
  const { t } = useTranslation();
  return (
    <InviteCodeForm
      header={<ScreenHeader onClose={() => navigation.goBack()} />}
      icon={Ticket}
      title={t('auth.joinTitle')}
      body={t('auth.invitationBody')}
      onJoined={() => navigation.popTo('EventPicker')}
    />
  );
}
