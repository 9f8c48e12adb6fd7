// The opened event: its live subscription, and the stack of the member's role.
import type { ComponentType, ReactNode } from 'react';
import { useMembership } from '../context/ActiveEventContext';
import { useEventChanges } from '../hooks/connection/useEventChanges';
import { useEventSubscription } from '../hooks/connection/useSocket';
import { useAnnouncementSync } from '../hooks/messages/useAnnouncements';
import { useUnreadCountSync } from '../hooks/messages/useUnreadCounts';
import { useNotificationPermissionPrompt } from '../hooks/notifications/useNotificationPermissionPrompt';
import type { Role } from '../services/api/types';
import { DispatchNavigator } from './DispatchNavigator';
import { DriverNavigator } from './DriverNavigator';
import { OrganizerNavigator } from './OrganizerNavigator';
import { RiderNavigator } from './RiderNavigator';

const ROLE_NAVIGATORS: Record<Role, ComponentType> = {
  rider: RiderNavigator,
  driver: DriverNavigator,
  coordinator: DispatchNavigator,
  organizer: OrganizerNavigator,
};

export function EventNavigator(): ReactNode {
  const { event, role } = useMembership();
  useEventSubscription(event.id);
  useUnreadCountSync();
  useAnnouncementSync();
  useNotificationPermissionPrompt();
  useEventChanges();
  const RoleNavigator = ROLE_NAVIGATORS[role];
  return <RoleNavigator />;
}
