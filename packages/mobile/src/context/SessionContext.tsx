// Owns the session: restores it at launch, signs in and out, and runs the user's services.
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { getLanguage } from '../i18n';
import { removePersistedQueries } from '../services/api/queryClient';
import type { Session } from '../services/api/types';
import { retryInForeground, watchDeviceState } from '../services/deviceState';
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
  /** Whether the server, not the user, ended the last session. */
  hasExpired: boolean;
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
  const [hasExpired, setHasExpired] = useState(false);

  /** A failed step must not leave the screens open on stopped services. */
  const clearSession = useCallback(
    async (dataRemoval: Promise<void>) => {
      await Promise.allSettled([
        dataRemoval,
        deleteStoredSession(secureStorage),
        notifications.cancelAllNotifications(),
      ]);
      setServices(null);
    },
    [notifications, secureStorage],
  );

  const activateSession = useCallback(
    async (session: Session | null) => {
      if (session === null) {
        return;
      }
      // The stored queue remains, and is sent after the next sign-in.
      // Cached data is removed, because the account may have been deleted.
      const handleExpiry = () => {
        setHasExpired(true);
        void clearSession(removePersistedQueries(session.userId));
      };
      setHasExpired(false);
      setServices(await startUserServices(dependencies, session, handleExpiry));
    },
    [dependencies, clearSession],
  );

  useEffect(() => watchDeviceState(apiUrl), [apiUrl]);

  useEffect(() => {
    // Android cannot decrypt the session while the phone is locked.
    void retryInForeground(() => loadSession(secureStorage))
      // The next sign-in replaces a session that stays unreadable.
      .catch(() => null)
      .then(activateSession)
      .finally(() => setIsRestored(true));
  }, [secureStorage, activateSession]);

  useEffect(
    () => () => {
      services?.stop();
      // Garbage collection timers would keep the user's data in memory for days.
      services?.queryClient.clear();
    },
    [services],
  );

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
    ]);
    await clearSession(removeUserData(services.session.userId));
  }

  return (
    isRestored && (
      <SessionContext value={{ services, hasExpired, signIn, signOut }}>
        {children}
      </SessionContext>
    )
  );
}
