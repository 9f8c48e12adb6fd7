// The thread, newest at the bottom. It loads older pages, and marks what is shown as read.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ChatSkeleton } from '../../components/chat/ChatSkeleton';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/feedback/Notice';
import { useMembership } from '../../context/ActiveEventContext';
import { useDependencies } from '../../context/DependenciesContext';
import {
  getLastContiguousSequence,
  hasOlderMessages,
  type ChatThread,
} from '../../helpers/chatThread';
import { isDispatchRole } from '../../helpers/roles';
import { useQueueItems } from '../../hooks/connection/useQueue';
import {
  useChatThread,
  useLoadOlderMessages,
} from '../../hooks/messages/useMessages';
import { useMoveReadMarker } from '../../hooks/messages/useUnreadCounts';
import { useEventClock } from '../../hooks/useEventClock';
import { useIsForeground } from '../../hooks/useIsForeground';
import { describeError } from '../../services/api/errorMessages';
import type { Ride, Role } from '../../services/api/types';
import { buildChatRows, type ChatRow } from '../../services/chat/chatRows';
import { getChatNotificationId } from '../../services/notifications/presentation';
import { createStyles } from '../../theme/createStyles';
import { ChatRowView } from './ChatRowView';

const EMPTY_THREAD: ChatThread = { firstSequence: 1, messages: [] };
// A new row moves the list only while it is within the threshold, in points, of the newest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function ChatThreadList({ ride }: { ride: Ride }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { role } = useMembership();
  const clock = useEventClock();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const threadQuery = useChatThread(ride);
  const olderPage = useLoadOlderMessages(ride.id);
  const thread = threadQuery.data ?? EMPTY_THREAD;
  const rows = buildChatRows(ride, thread, useQueueItems()).reverse();
  const newestQueuedKey = rows.find(({ type }) => type === 'queued')?.key;
  useMarkAsRead(ride.id, getLastContiguousSequence(thread));

  // Only the user's own message interrupts the reading of older ones.
  useEffect(() => {
    if (newestQueuedKey !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [newestQueuedKey]);

  function loadOlderPage(): void {
    if (hasOlderMessages(thread) && !olderPage.isPending) {
      olderPage.mutate(thread.firstSequence);
    }
  }

  function handleRetry(): void {
    void threadQuery.refetch();
    loadOlderPage();
  }

  function renderThreadStart(): ReactNode {
    if (threadQuery.data && !hasOlderMessages(thread)) {
      return (
        <AppText variant="caption" color="textSecondary" style={styles.readers}>
          {t(`chat.readers.${getReadersKey(ride, role)}`)}
        </AppText>
      );
    }
    const error = threadQuery.error ?? olderPage.error;
    if (error === null && !threadQuery.isPaused) {
      return <ChatSkeleton />;
    }
    return (
      <Notice
        tone="warning"
        message={describeError(error) ?? t('chat.earlierMessagesOffline')}
        action={{ label: t('common.retry'), onPress: handleRetry }}
        actionPlacement="beneath"
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      keyExtractor={row => row.key}
      renderItem={({ item }) => <ChatRowView row={item} {...clock} />}
      ListFooterComponent={<>{renderThreadStart()}</>}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      onEndReached={loadOlderPage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function useMarkAsRead(rideId: string, lastSequence: number): void {
  const moveReadMarker = useMoveReadMarker(rideId);
  const { notifications } = useDependencies();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  useEffect(() => {
    if (isVisible && lastSequence > 0) {
      moveReadMarker(lastSequence);
      void notifications.cancelNotification(getChatNotificationId(rideId));
    }
  }, [isVisible, lastSequence, moveReadMarker, notifications, rideId]);
}

function getReadersKey(ride: Ride, role: Role) {
  if (isDispatchRole(role)) {
    return 'forDispatcher';
  }
  return ride.status === 'requested' ? 'withoutDriver' : 'withDriver';
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg },
  readers: { paddingVertical: spacing.md, textAlign: 'center' },
}));
