// A participant in a list: name and groups, and the status of anyone who has not simply joined.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import { formatName } from '../../i18n/formats';
import type { Participant } from '../../services/api/types';
import { TONE_COLORS } from '../../theme/tones';
import { STATUS_TONES } from './statusTones';

interface ParticipantRowProps {
  participant: Participant;
  trailing: ReactNode;
  onPress?: () => void;
}

export function ParticipantRow({
  participant: { name, email, groups, status },
  trailing,
  onPress,
}: ParticipantRowProps): ReactNode {
  const { t } = useTranslation();
  const summary = groups.map(group => group.name).join(', ') || email;

  return (
    <ListRow
      title={formatName(name)}
      leading={<Avatar name={formatName(name)} size={40} tone="neutral" />}
      trailing={<View>{trailing}</View>}
      hasChevron={false}
      onPress={onPress}
    >
      {summary !== null && (
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {summary}
        </AppText>
      )}
      {status !== 'joined' && (
        <AppText
          variant="captionStrong"
          color={TONE_COLORS[STATUS_TONES[status]].foreground}
        >
          {t(`participants.statuses.${status}`)}
        </AppText>
      )}
    </ListRow>
  );
}
