// Names the other person on the ride, and offers to call them.
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useMembership } from '../../context/ActiveEventContext';
import { formatRoute } from '../../helpers/rides';
import { useOpenDialer } from '../../hooks/useOpenDialer';
import { formatName } from '../../i18n/formats';
import type { Ride } from '../../services/api/types';

export function ChatHeader({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDialer = useOpenDialer();
  const contact = useMembership().role === 'rider' ? ride.driver : ride.rider;
  const name = contact ? formatName(contact.name) : t('chat.dispatch');
  const phone = contact?.phone;

  return (
    <ScreenHeader
      title={name}
      subtitle={formatRoute(ride)}
      onBack={() => navigation.goBack()}
      trailing={
        !!phone && (
          <IconButton
            icon={Phone}
            variant="tinted"
            label={t('ride.call', { name })}
            onPress={() => openDialer(phone)}
          />
        )
      }
    />
  );
}
