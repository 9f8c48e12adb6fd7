// The newest announcement on a home screen. A tap opens the list.
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../components/common/AppPressable';
import { Notice } from '../../components/feedback/Notice';
import { useAnnouncements } from '../../hooks/messages/useAnnouncements';

export function AnnouncementNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const announcement = useAnnouncements().data?.[0];
  if (announcement === undefined) {
    return null;
  }
  return (
    <AppPressable
      aria-label={t('announcements.noticeLabel', { body: announcement.body })}
      onPress={() => navigation.navigate('Announcements')}
    >
      <Notice icon={Megaphone} message={announcement.body} numberOfLines={3} />
    </AppPressable>
  );
}
