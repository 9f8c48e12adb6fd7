// The opened event: its live subscription, and the stack of the member's role.
import type { ComponentType, ReactNode } from 'react';
import { useMembership } from '../context/ActiveEventContext';
import { useAnnouncementSync } from '../hooks/useAnnouncements';
import { useEventChanges } from '../hooks/useEventChanges';
import { useNotificationPermissionPrompt } from '../hooks/useNotificationPermissionPrompt';
import { useEventSubscription } from '../hooks/useSocket';
import { useUnreadCountSync } from '../hooks/useUnreadCounts';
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
