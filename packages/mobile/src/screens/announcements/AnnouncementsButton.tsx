// Opens the announcements, with their unread count. Dispatchers, who write them, see a megaphone.
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { useMembership } from '../../context/ActiveEventContext';
import { isDispatchRole } from '../../helpers/roles';
import { useUnreadAnnouncementCount } from '../../hooks/messages/useAnnouncements';

type AnnouncementsButtonProps = Pick<
  ComponentProps<typeof IconButton>,
  'variant'
>;

export function AnnouncementsButton({
  variant,
}: AnnouncementsButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const unreadCount = useUnreadAnnouncementCount();
  return (
    <IconButton
      icon={isDispatchRole(role) ? Megaphone : Bell}
      label={t('announcements.title')}
      variant={variant}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Announcements')}
    />
  );
}
