// Taps and messages that the server refused, and the item that blocks the queue, until the user removes them.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { formatRoute } from '../../helpers/rides';
import {
  useQueueItems,
  useRemoveQueueItem,
} from '../../hooks/connection/useQueue';
import { formatMessageText } from '../../i18n/messageText';
import { describeErrorBody } from '../../services/api/errorMessages';
import { listRefusedItems } from '../../services/offline/queuedRides';
import {
  isDiscardableItem,
  type QueueItem,
} from '../../services/offline/queueItems';

interface QueueFailureNoticesProps {
  /** Limits the refusals to one ride. A blocking item delays every ride, so it always shows. */
  rideId?: string;
}

export function QueueFailureNotices({
  rideId,
}: QueueFailureNoticesProps): ReactNode {
  const { t } = useTranslation();
  const items = useQueueItems();
  const removeItem = useRemoveQueueItem();

  function describeItem({ operation }: QueueItem): string {
    return operation.type === 'ride'
      ? t(`offline.failedActions.${operation.action}`, {
          route: formatRoute(operation.ride),
        })
      : t('offline.failedMessage', { text: formatMessageText(operation) });
  }

  return [
    ...items.filter(isDiscardableItem),
    ...listRefusedItems(items, rideId),
  ].map(item => (
    <Notice
      key={item.clientId}
      tone={item.refusal ? 'danger' : 'warning'}
      title={
        item.refusal ? describeErrorBody(item.refusal) : t('offline.blocked')
      }
      message={describeItem(item)}
      actionPlacement="beneath"
      action={{
        label: t(item.refusal ? 'offline.dismiss' : 'offline.discard'),
        onPress: () => removeItem(item.clientId),
      }}
    />
  ));
}
