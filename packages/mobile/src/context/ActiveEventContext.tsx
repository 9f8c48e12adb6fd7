// The signed-in user's account, and the event that they have opened.
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import type { Account, Membership } from '../services/api/types';
import { buildUserKey, readJson, writeJson } from '../services/storage';
import { createRequiredContext } from './createRequiredContext';

interface ActiveEventContextValue {
  account: Account;
  /** The membership in the opened event, which may have been deactivated since. */
  membership: Membership | null;
  selectEvent: (eventId: string | null) => void;
}

interface ActiveEventProviderProps {
  account: Account;
  children: ReactNode;
}

const [ActiveEventContext, useActiveEvent] =
  createRequiredContext<ActiveEventContextValue>('ActiveEventProvider');

export { useActiveEvent };

/** For screens inside an event. */
export function useMembership(): Membership {
  const { membership } = useActiveEvent();
  if (membership === null) {
    throw new Error('useMembership requires a selected event.');
  }
  return membership;
}

export function ActiveEventProvider({
  account,
  children,
}: ActiveEventProviderProps): ReactNode {
  const storageKey = buildUserKey(account.user.id, 'eventId');
  // Undefined until the stored selection has loaded.
  const [eventId, setEventId] = useState<string | null>();

  useEffect(() => {
    void readJson<string>(storageKey).then(setEventId);
  }, [storageKey]);

  const selectEvent = useCallback(
    (selectedId: string | null) => {
      setEventId(selectedId);
      void writeJson(storageKey, selectedId);
    },
    [storageKey],
  );

  const value = useMemo(() => {
    const membership =
      account.memberships.find(({ event }) => event.id === eventId) ?? null;
    return { account, membership, selectEvent };
  }, [account, eventId, selectEvent]);

  return (
    eventId !== undefined && (
      <ActiveEventContext value={value}>{children}</ActiveEventContext>
    )
  );
}
