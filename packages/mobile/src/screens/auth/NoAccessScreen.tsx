// For a user without any active membership, or whose opened event has deactivated them.
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useActiveEvent } from '../../context/ActiveEventContext';
import { SettingsButton } from '../common/SettingsButton';
import { InviteCodeForm } from './InviteCodeForm';

export function NoAccessScreen(): ReactNode {
  const { t } = useTranslation();
  const { account, membership, selectEvent } = useActiveEvent();
  const closedEvent = (membership ?? account.memberships.at(-1))?.event;
  const hasOtherEvents = account.memberships.some(({ active }) => active);
  const showEventPicker = () => selectEvent(null);

  return (
    <InviteCodeForm
      header={
        <ScreenHeader
          title={t('auth.noAccess')}
          onBack={hasOtherEvents ? showEventPicker : undefined}
          trailing={<SettingsButton />}
        />
      }
      icon={closedEvent ? LockKeyhole : Ticket}
      title={t(closedEvent ? 'auth.deactivatedTitle' : 'auth.invitationTitle')}
      body={
        closedEvent
          ? t('auth.deactivatedBody', { eventName: closedEvent.name })
          : t('auth.invitationBody')
      }
      onJoined={showEventPicker}
    />
  );
}
