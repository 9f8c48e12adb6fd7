// Keeps the device's pickup reminders equal to the user's scheduled rides, in all of their events.
import { useMutation, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveEvent } from '../../context/ActiveEventContext';
import { useDependencies } from '../../context/DependenciesContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useUserServices } from '../../context/SessionContext';
import { isDispatchRole } from '../../helpers/roles';
import {
  buildPickupReminders,
  replacePickupReminders,
  type PickupReminder,
} from '../../services/notifications/pickupReminders';
import { getOpenRidesQueryOptions } from '../../services/rides/openRides';
import { getRideListKey } from '../../services/rides/RideCache';
import { useSocketEvent } from '../connection/useSocket';

export function usePickupReminders(): void {
  const { queryClient, session } = useUserServices();
  const { notifications } = useDependencies();
  const openEventId = useActiveEvent().membership?.event.id;
  const reminders = useExpectedReminders();
  const { mutate: replaceReminders } = useMutation({
    mutationFn: (nextReminders: PickupReminder[]) =>
      replacePickupReminders(notifications, session.userId, nextReminders),
    // Mutations of one scope run one at a time.
    scope: { id: 'pickupReminders' },
  });

  useEffect(() => replaceReminders(reminders), [reminders, replaceReminders]);

  // Only the opened event receives ride updates.
  useSocketEvent('notification.new', ({ notification: { eventId, kind } }) => {
    if (eventId !== openEventId && kind !== 'announcement') {
      void queryClient.invalidateQueries({
        queryKey: getRideListKey(eventId, 'open'),
      });
    }
  });
}

function useExpectedReminders(): PickupReminder[] {
  const services = useUserServices();
  const { notificationsEnabled } = usePreferences().preferences;
  const memberships = useActiveEvent().account.memberships.filter(
    ({ active, role }) =>
      notificationsEnabled && active && !isDispatchRole(role),
  );
  // A language change rewords the reminders.
  useTranslation();
  return useQueries({
    queries: memberships.map(({ event, role }) =>
      getOpenRidesQueryOptions(services, event.id, role),
    ),
    combine: results =>
      memberships.flatMap(({ event }, index) =>
        buildPickupReminders(results[index]?.data ?? [], event.timezone),
      ),
  });
}
