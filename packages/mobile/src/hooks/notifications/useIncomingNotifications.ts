// Shows each notification from the server as a banner, or through the system in the background.
import Bell from 'lucide-react-native/icons/bell';
import CarFront from 'lucide-react-native/icons/car-front';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import type { NotificationTarget } from '../../adapters/dependencies';
import { useActiveEvent } from '../../context/ActiveEventContext';
import { useShowBanner } from '../../context/BannerContext';
import { useDependencies } from '../../context/DependenciesContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useUserServices } from '../../context/SessionContext';
import type {
  NotificationKind,
  UserNotification,
} from '../../services/api/types';
import { observeMissedRevocations } from '../../services/notifications/missedRevocations';
import {
  buildLocalNotification,
  choosePresentation,
} from '../../services/notifications/presentation';
import type { Tone } from '../../theme/tones';
import { useSocketEvent } from '../connection/useSocket';

const ICONS_BY_SCREEN = {
  announcements: Megaphone,
  chat: MessageCircle,
  driverHome: Bell,
  ride: CarFront,
};

const TONES_BY_KIND: Partial<Record<NotificationKind, Tone>> = {
  driver_unassigned: 'warning',
  ride_revoked: 'warning',
  ride_cancelled: 'warning',
  no_show: 'danger',
};

interface IncomingNotificationOptions {
  getOpenChatRideId: () => string | null;
  onPress: (target: NotificationTarget) => void;
}

export function useIncomingNotifications({
  getOpenChatRideId,
  onPress,
}: IncomingNotificationOptions): void {
  const { notifications } = useDependencies();
  const { notificationsEnabled } = usePreferences().preferences;
  const showBanner = useShowBanner();

  function presentNotification(notification: UserNotification): void {
    const presentation = choosePresentation(notification, {
      isEnabled: notificationsEnabled,
      isForeground: AppState.currentState === 'active',
      openChatRideId: getOpenChatRideId(),
    });
    const localNotification = buildLocalNotification(notification);
    if (presentation === 'system') {
      void notifications.displayNotification(localNotification);
    } else if (presentation === 'banner') {
      const { title, body, target } = localNotification;
      showBanner({
        title,
        body,
        icon: ICONS_BY_SCREEN[target.screen],
        tone: TONES_BY_KIND[notification.kind],
        onPress: () => onPress(target),
      });
    }
  }

  useSocketEvent('notification.new', ({ notification }) =>
    presentNotification(notification),
  );
  useMissedRevocations(presentNotification);

  useSocketEvent(
    'announcement.withdrawn',
    ({ id }) => void notifications.cancelNotification(id),
  );
}

function useMissedRevocations(
  onNotification: (notification: UserNotification) => void,
): void {
  const services = useUserServices();
  const { memberships } = useActiveEvent().account;
  const handleNotification = useEffectEvent(onNotification);
  useEffect(() => {
    const subscription = observeMissedRevocations(
      services,
      memberships.map(({ id }) => id),
    ).subscribe(notification => handleNotification(notification));
    return () => subscription.unsubscribe();
  }, [services, memberships]);
}
