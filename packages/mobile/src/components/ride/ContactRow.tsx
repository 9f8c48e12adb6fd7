// The other person on a ride, with buttons to call and to chat.
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ImageURISource } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';

interface ContactRowProps {
  name: string;
  avatarSource?: ImageURISource | null;
  /** Text, or an element such as a PlateBadge. */
  subtitle?: ReactNode;
  /** Omit when the person has no phone number. */
  onCall?: () => void;
  onChat?: () => void;
  unreadCount?: number;
}

export function ContactRow({
  name,
  avatarSource,
  subtitle,
  onCall,
  onChat,
  unreadCount,
}: ContactRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Avatar name={name} source={avatarSource} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {onCall && (
        <IconButton
          icon={Phone}
          variant="tinted"
          label={t('ride.call', { name })}
          onPress={onCall}
        />
      )}
      {onChat && (
        <IconButton
          icon={MessageCircle}
          variant="tinted"
          label={t('ride.openChat')}
          badgeCount={unreadCount}
          onPress={onChat}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
