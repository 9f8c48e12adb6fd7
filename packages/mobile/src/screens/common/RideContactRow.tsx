// The other person on a ride, with a call button and the way into the ride's chat.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '../../components/ride/ContactRow';
import { usePhotoSource } from '../../hooks/account/usePhotos';
import { useUnreadCount } from '../../hooks/messages/useUnreadCounts';
import { useOpenDialer } from '../../hooks/useOpenDialer';
import { formatName } from '../../i18n/formats';
import type { Contact, Ride } from '../../services/api/types';

interface RideContactRowProps {
  ride: Ride;
  /** Null offers a chat with dispatch. */
  contact: Contact | null;
  /** Text, or an element such as a PlateBadge. */
  subtitle?: ReactNode;
  /** False where another row already opens the ride's chat. */
  hasChatButton?: boolean;
}

export function RideContactRow({
  ride,
  contact,
  subtitle,
  hasChatButton = true,
}: RideContactRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDialer = useOpenDialer();
  const photoSource = usePhotoSource(contact?.photoId ?? null);
  const unreadCount = useUnreadCount(ride.id);
  const phone = contact?.phone;
  const openChat = () => navigation.navigate('Chat', { rideId: ride.id });

  return (
    <ContactRow
      name={contact ? formatName(contact.name) : t('chat.dispatch')}
      avatarSource={photoSource}
      subtitle={subtitle ?? (contact === null && t('chat.dispatchHint'))}
      unreadCount={unreadCount}
      onCall={phone ? () => openDialer(phone) : undefined}
      onChat={hasChatButton ? openChat : undefined}
    />
  );
}
