// The notifications switch, which is on only while both the preference and the system allow it.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../context/DependenciesContext';
import { usePreferences } from '../../context/PreferencesContext';

interface NotificationSetting {
  isEnabled: boolean;
  /** The system refused the request, so only its own settings can grant the permission. */
  isBlocked: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

export function useNotificationSetting(): NotificationSetting {
  const { notifications } = useDependencies();
  const { preferences, updatePreferences } = usePreferences();
  const { data: hasPermission = true, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
    networkMode: 'always',
    // Reads the permission again on each return from the system's settings.
    staleTime: 0,
  });
  const permissionRequest = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSettled: () => refetch(),
  });

  return {
    isEnabled: preferences.notificationsEnabled && hasPermission,
    isBlocked: permissionRequest.isSuccess && !hasPermission,
    setEnabled: notificationsEnabled => {
      updatePreferences({ notificationsEnabled });
      if (notificationsEnabled) {
        permissionRequest.mutate();
      }
    },
  };
}
