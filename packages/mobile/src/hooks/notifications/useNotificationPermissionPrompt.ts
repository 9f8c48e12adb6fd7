// Asks for the system permission once there is something to be told about: an open ride, or duty.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMembership } from '../../context/ActiveEventContext';
import { useDependencies } from '../../context/DependenciesContext';
import { usePreferences } from '../../context/PreferencesContext';
import { getDutyQueryOptions } from '../../services/api/duty';
import { requestPermissionOnce } from '../../services/notifications/permission';
import { getOpenRidesQueryOptions } from '../../services/rides/openRides';
import { useEventServices } from '../useEventServices';
import { useIsForeground } from '../useIsForeground';

export function useNotificationPermissionPrompt(): void {
  const services = useEventServices();
  const { event, role } = useMembership();
  const { notifications } = useDependencies();
  const { notificationsEnabled } = usePreferences().preferences;
  // The app is not in the foreground while another system prompt, such as for location, is open.
  const isForeground = useIsForeground();
  // Both read only what the role's own screens have fetched.
  const { data: hasOpenRide } = useQuery({
    ...getOpenRidesQueryOptions(services, event.id, role),
    enabled: false,
    select: rides => rides.length > 0,
  });
  const { data: isOnDuty } = useQuery({
    ...getDutyQueryOptions(services.api, event.id),
    enabled: false,
    select: duty => duty.startedAt !== null,
  });
  const shouldAsk =
    notificationsEnabled && isForeground && (hasOpenRide || isOnDuty);

  useEffect(() => {
    if (shouldAsk) {
      void requestPermissionOnce(notifications);
    }
  }, [notifications, shouldAsk]);
}
