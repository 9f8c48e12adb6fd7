// Owns the session: restores it at launch, signs in and out, and runs the user's services.
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { getLanguage } from '../i18n';
import { removePersistedQueries } from '../services/api/queryClient';
import type { Session } from '../services/api/types';
import { watchDeviceState } from '../services/deviceState';
import {
  createSession,
  deleteStoredSession,
  loadSession,
} from '../services/session';
import { removeUserData } from '../services/storage';
import { startUserServices, type UserServices } from '../services/userServices';
import { createRequiredContext } from './createRequiredContext';
import { useDependencies } from './DependenciesContext';

interface SessionContextValue {
  /** Null while nobody is signed in. */
  services: UserServices | null;
  signIn: () => Promise<void>;
  /** Also removes the user's cached data and queued items from the device. */
  signOut: () => Promise<void>;
}

const REVOCATION_TIMEOUT_MS = 3000;

const [SessionContext, useSession] =
  createRequiredContext<SessionContextValue>('SessionProvider');

export { useSession };

export function useUserServices(): UserServices {
  const { services } = useSession();
  if (services === null) {
    throw new Error('useUserServices requires a signed-in user.');
  }
  return services;
}

export function SessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const dependencies = useDependencies();
  const { apiUrl, notifications, secureStorage } = dependencies;
  const [services, setServices] = useState<UserServices | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  const clearSession = useCallback(async () => {
    await deleteStoredSession(secureStorage);
    setServices(null);
  }, [secureStorage]);

  const activateSession = useCallback(
    async (session: Session | null) => {
      if (session !== null) {
        // An expired session keeps the stored queue, which is sent after the next sign-in.
        // Cached data is removed, because the account may have been deleted.
        setServices(
          await startUserServices(
            dependencies,
            session,
            () =>
              void removePersistedQueries(session.userId).then(clearSession),
          ),
        );
      }
    },
    [dependencies, clearSession],
  );

  useEffect(() => watchDeviceState(apiUrl), [apiUrl]);

  useEffect(() => {
    void loadSession(secureStorage)
      .then(activateSession)
      .finally(() => setIsRestored(true));
  }, [secureStorage, activateSession]);

  useEffect(() => services?.stop, [services]);

  async function signIn(): Promise<void> {
    await activateSession(await createSession(dependencies, getLanguage()));
  }

  async function signOut(): Promise<void> {
    if (services === null) {
      return;
    }
    services.stop();
    // Without a network the server's session stays until it expires, but its token is deleted here.
    await Promise.allSettled([
      services.api.delete('/auth/session', { timeout: REVOCATION_TIMEOUT_MS }),
      notifications.cancelAllNotifications(),
    ]);
    await removeUserData(services.session.userId);
    await clearSession();
  }

  return (
    isRestored && (
      <SessionContext value={{ services, signIn, signOut }}>
        {children}
      </SessionContext>
    )
  );
}
