// One row of the thread: a status change, a stored message or a queued one.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageBubble } from '../../components/chat/MessageBubble';
import { Pill } from '../../components/common/Pill';
import { TextButton } from '../../components/common/TextButton';
import { useMembership } from '../../context/ActiveEventContext';
import { useUserServices } from '../../context/SessionContext';
import { formatEventTime, getEventDate } from '../../helpers/eventTime';
import { isDispatchRole } from '../../helpers/roles';
import { formatDayAndTime, formatFirstName } from '../../i18n/formats';
import { formatMessageText } from '../../i18n/messageText';
import { describeErrorBody } from '../../services/api/errorMessages';
import type { Message } from '../../services/api/types';
import type { ChatRow } from '../../services/chat/chatRows';
import {
  isDiscardableItem,
  isPendingItem,
  type MessageOperation,
  type QueueItem,
} from '../../services/offline/queueItems';
import { createStyles } from '../../theme/createStyles';

interface ChatRowViewProps {
  row: ChatRow;
  timezone: string;
  today: string;
}

export function ChatRowView({
  row,
  timezone,
  today,
}: ChatRowViewProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const time =
    getEventDate(row.time, timezone) === today
      ? formatEventTime(row.time, timezone)
      : formatDayAndTime(row.time, { timezone, today });

  switch (row.type) {
    case 'status':
      return (
        <View style={styles.status}>
          <Pill label={`${t(`ride.status.${row.status}`)} · ${time}`} />
        </View>
      );
    case 'message':
      return <StoredMessage message={row.message} time={time} />;
    case 'queued':
      return <QueuedMessage item={row.item} />;
  }
}

function StoredMessage({
  message,
  time,
}: {
  message: Message;
  time: string;
}): ReactNode {
  const { t } = useTranslation();
  const membershipId = useMembership().id;
  const { sender, senderRole } = message;
  const text = formatMessageText(message);
  if (sender.membershipId === membershipId) {
    return <MessageBubble variant="sent" text={text} caption={time} />;
  }
  const roleName = isDispatchRole(senderRole)
    ? t('chat.dispatch')
    : t(`people.roles.${senderRole}`);
  const firstName = sender.name && formatFirstName(sender.name);
  return (
    <MessageBubble
      variant={message.body === '' ? 'deleted' : 'received'}
      text={text}
      caption={[firstName, roleName, time].filter(Boolean).join(' · ')}
    />
  );
}

function QueuedMessage({
  item,
}: {
  item: QueueItem<MessageOperation>;
}): ReactNode {
  const { t } = useTranslation();
  const { queue } = useUserServices();
  const text = formatMessageText(item.operation);
  if (isPendingItem(item) && !isDiscardableItem(item)) {
    return (
      <MessageBubble
        variant="sending"
        text={text}
        caption={t('chat.sending')}
      />
    );
  }
  const reason = item.refusal
    ? describeErrorBody(item.refusal)
    : t('errors.internal_error');
  return (
    <MessageBubble
      variant="failed"
      text={text}
      caption={t('chat.notSent', { reason })}
      actions={
        <>
          <TextButton
            size="small"
            color="danger"
            label={t('chat.discard')}
            onPress={() => void queue.removeItem(item.clientId)}
          />
          <TextButton
            size="small"
            label={t('common.retry')}
            onPress={() => void queue.retryItem(item.clientId)}
          />
        </>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  status: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
}));
