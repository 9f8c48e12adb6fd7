// Lists the user's events; opening one shows the home screen of their role in it.
import Ticket from 'lucide-react-native/icons/ticket';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MembershipCard } from '../../components/auth/MembershipCard';
import { Button } from '../../components/common/Button';
import { HomeHeader } from '../../components/common/HomeHeader';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useActiveEvent } from '../../context/ActiveEventContext';
import { EVENT_PHASES, getEventPhase } from '../../helpers/eventPhase';
import { useAccount } from '../../hooks/account/useAccount';
import { useNow } from '../../hooks/ui/useNow';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import type { ScreenProps } from '../../navigation/types';
import { SettingsButton } from '../common/SettingsButton';

export function EventPickerScreen({
  navigation,
}: ScreenProps<'EventPicker'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const {
    account,
    membership: openedMembership,
    selectEvent,
  } = useActiveEvent();
  const refresh = usePullToRefresh(useAccount().refetch);
  const sections = EVENT_PHASES.map(phase => ({
    phase,
    memberships: account.memberships.filter(
      ({ active, event }) => active && getEventPhase(event, now) === phase,
    ),
  })).filter(({ memberships }) => memberships.length > 0);

  function handleSelect(eventId: string): void {
    if (eventId === openedMembership?.event.id) {
      navigation.goBack();
    } else {
      selectEvent(eventId);
    }
  }

  const trailing = openedMembership ? (
    <IconButton
      icon={X}
      label={t('common.close')}
      onPress={() => navigation.goBack()}
    />
  ) : (
    <SettingsButton />
  );

  return (
    <Screen
      isScrollable
      {...refresh}
      header={<HomeHeader title={t('auth.yourEvents')} trailing={trailing} />}
      footer={
        <Button
          variant="tinted"
          icon={Ticket}
          label={t('auth.enterCode')}
          onPress={() => navigation.navigate('JoinEvent')}
        />
      }
    >
      {sections.map(({ phase, memberships }) => (
        <Fragment key={phase}>
          <SectionHeading title={t(`auth.phases.${phase}`)} />
          {memberships.map(membership => (
            <MembershipCard
              key={membership.id}
              membership={membership}
              now={now}
              onPress={() => handleSelect(membership.event.id)}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
