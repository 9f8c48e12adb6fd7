// Words a notification in the current language, and decides where it appears.
import type { LocalNotification } from '../../adapters/dependencies';
import { i18next } from '../../i18n';
import { formatMessageText } from '../../i18n/messageText';
import type { UserNotification } from '../api/types';

interface PresentationState {
  isEnabled: boolean;
  isForeground: boolean;
  /** The ride whose chat is the current screen. */
  openChatRideId: string | null;
}

export function choosePresentation(
  { kind, subjectId }: UserNotification,
  { isEnabled, isForeground, openChatRideId }: PresentationState,
): 'banner' | 'system' | 'none' {
  if (!isEnabled) {
    return 'none';
  }
  if (!isForeground) {
    return 'system';
  }
  return kind === 'message' && subjectId === openChatRideId ? 'none' : 'banner';
}

export function getChatNotificationId(rideId: string): string {
  return `chat/${rideId}`;
}

/** A ride has one notification for its status and one for its chat; a newer one replaces it. */
export function buildLocalNotification(
  notification: UserNotification,
): LocalNotification {
  const {
    kind,
    eventId,
    subjectId,
    body,
    personName,
    quickReply = null,
  } = notification;
  const title = i18next.t(`notifications.titles.${kind}`);
  switch (kind) {
    case 'announcement':
      return {
        id: subjectId,
        title,
        body,
        target: { screen: 'announcements', eventId },
      };
    case 'message':
      return {
        id: getChatNotificationId(subjectId),
        title: personName ?? title,
        body: formatMessageText({ body, quickReply }),
        target: { screen: 'chat', eventId, rideId: subjectId },
      };
    default:
      return {
        id: subjectId,
        title,
        body: personName ? `${personName} · ${body}` : body,
        // A driver who lost the ride can no longer open it.
        target:
          kind === 'ride_revoked'
            ? { screen: 'driverHome', eventId }
            : { screen: 'ride', eventId, rideId: subjectId },
      };
  }
}
