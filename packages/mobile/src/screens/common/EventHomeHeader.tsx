// The header of a role's home screen: the event switcher, a title and the shared buttons.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeHeader } from '../../components/common/HomeHeader';
import {
  useActiveEvent,
  useMembership,
} from '../../context/ActiveEventContext';
import { formatFirstName } from '../../i18n/formats';
import { AnnouncementsButton } from '../announcements/AnnouncementsButton';
import { SettingsButton } from './SettingsButton';

interface EventHomeHeaderProps {
  /** Defaults to a greeting. */
  title?: string;
}

export function EventHomeHeader({ title }: EventHomeHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event } = useMembership();
  const { displayName } = useActiveEvent().account.user;
  const greeting = displayName
    ? t('people.greeting', { name: formatFirstName(displayName) })
    : t('people.greetingWithoutName');

  return (
    <HomeHeader
      title={title ?? greeting}
      eventName={event.name}
      onSwitchEvent={() => navigation.navigate('EventPicker')}
      trailing={
        <>
          <AnnouncementsButton />
          <SettingsButton />
        </>
      }
    />
  );
}
