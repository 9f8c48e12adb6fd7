// Opens the screen of a pressed notification or banner, after switching to its event.
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { NotificationTarget } from '../adapters/dependencies';
import { useActiveEvent } from '../context/ActiveEventContext';
import { useDependencies } from '../context/DependenciesContext';
import { useIncomingNotifications } from '../hooks/notifications/useIncomingNotifications';
import type { Role } from '../services/api/types';
import type { RootStackParams } from './types';

type RootNavigation = NavigationContainerRef<ReactNavigation.RootParamList>;

export function useNotificationRouting(navigation: RootNavigation): void {
  const { notifications } = useDependencies();
  const { account, selectEvent } = useActiveEvent();
  const [press, setPress] = useState<{
    target: NotificationTarget;
    role: Role;
  }>();

  function handlePress(target: NotificationTarget): void {
    const membership = account.memberships.find(
      ({ active, event }) => active && event.id === target.eventId,
    );
    if (membership) {
      selectEvent(target.eventId);
      setPress({ target, role: membership.role });
    }
  }

  function getOpenChatRideId(): string | null {
    const route = navigation.getCurrentRoute();
    return route?.name === 'Chat'
      ? (route.params as RootStackParams['Chat']).rideId
      : null;
  }

  useIncomingNotifications({ getOpenChatRideId, onPress: handlePress });

  const handleSystemPress = useEffectEvent(handlePress);
  useEffect(
    () => notifications.addPressListener(target => handleSystemPress(target)),
    [notifications],
  );

  // The routes of the selected event exist only after it has rendered.
  useEffect(() => {
    if (press) {
      openTarget(navigation, press.target, press.role);
    }
  }, [navigation, press]);
}

function openTarget(
  navigation: RootNavigation,
  target: NotificationTarget,
  role: Role,
): void {
  switch (target.screen) {
    case 'announcements':
      return navigation.navigate('Announcements');
    case 'chat':
      return navigation.navigate('Chat', { rideId: target.rideId });
    case 'driverHome':
      return navigation.navigate(
        'Event',
        { screen: 'DriverHome', pop: true },
        { pop: true },
      );
    case 'ride':
      return openRide(navigation, target.rideId, role);
  }
}

function openRide(
  navigation: RootNavigation,
  rideId: string,
  role: Role,
): void {
  // With `initial: false`, a stack that this mounts keeps its home screen beneath the ride.
  const rideRoute = {
    screen: 'RideDetail',
    params: { rideId },
    initial: false,
  } as const;
  navigation.navigate(
    'Event',
    role === 'organizer'
      ? { screen: 'Dispatch', params: rideRoute, initial: false }
      : rideRoute,
    { pop: true },
  );
}
