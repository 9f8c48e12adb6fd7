// Notification presses in the foreground, in the background and at a cold start.
import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationTarget } from '../dependencies';

type PressListener = (target: NotificationTarget) => void;

const listeners = new Set<PressListener>();
// A press can arrive before the navigator has subscribed.
let pendingTarget: NotificationTarget | null = null;
let shouldReadInitialNotification = false;

/** Returns null for the location service's notification, which has no target. */
function getTarget(notification?: Notification): NotificationTarget | null {
  return notification?.data?.screen
    ? (notification.data as NotificationTarget)
    : null;
}

function flushPendingTarget(): void {
  const target = pendingTarget;
  if (target !== null && listeners.size > 0) {
    pendingTarget = null;
    listeners.forEach(listener => listener(target));
  }
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) {
    pendingTarget = getTarget(detail.notification);
    flushPendingTarget();
  }
}

async function reportLaunchPress(): Promise<void> {
  if (shouldReadInitialNotification) {
    shouldReadInitialNotification = false;
    const initial = await notifee.getInitialNotification();
    pendingTarget ??= getTarget(initial?.notification);
  }
  flushPendingTarget();
}

export function registerPressHandlers(): void {
  // iOS always reports the launching press as an event.
  shouldReadInitialNotification = Platform.OS === 'android';
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });
}

export function addPressListener(listener: PressListener): () => void {
  listeners.add(listener);
  void reportLaunchPress();
  return () => {
    listeners.delete(listener);
  };
}
