import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  focusManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { createFakeDependencies } from '../../../testing/createFakeDependencies';
import { DependenciesContext } from '../../context/DependenciesContext';
import { PreferencesProvider } from '../../context/PreferencesContext';
import { loadPreferences } from '../../services/preferences';
import { useNotificationSetting } from './useNotificationSetting';

async function renderSetting(system: { hasPermission: boolean }) {
  const dependencies = createFakeDependencies();
  const readPermission = () => Promise.resolve(system.hasPermission);
  dependencies.notifications.hasPermission = readPermission;
  dependencies.notifications.requestPermission = readPermission;
  // A finite gcTime starts a timer that keeps Jest running.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
  const { result } = renderHook(useNotificationSetting, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <DependenciesContext value={dependencies}>
        <QueryClientProvider client={queryClient}>
          <PreferencesProvider>{children}</PreferencesProvider>
        </QueryClientProvider>
      </DependenciesContext>
    ),
  });
  await waitFor(() =>
    expect(result.current.isEnabled).toBe(system.hasPermission),
  );
  return result;
}

beforeEach(() => AsyncStorage.clear());

test('disabling notifications stores the preference', async () => {
  const setting = await renderSetting({ hasPermission: true });

  act(() => setting.current.setEnabled(false));

  await waitFor(async () =>
    expect((await loadPreferences()).notificationsEnabled).toBe(false),
  );
});

test('a refused permission request reports the setting as blocked', async () => {
  const setting = await renderSetting({ hasPermission: false });

  act(() => setting.current.setEnabled(true));

  await waitFor(() =>
    expect(setting.current).toMatchObject({
      isEnabled: false,
      isBlocked: true,
    }),
  );
});

test('a permission granted in the system settings applies on return', async () => {
  const system = { hasPermission: false };
  const setting = await renderSetting(system);

  system.hasPermission = true;
  focusManager.setFocused(true);

  await waitFor(() => expect(setting.current.isEnabled).toBe(true));
});
