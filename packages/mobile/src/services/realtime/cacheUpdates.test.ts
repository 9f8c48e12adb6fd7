import { QueryClient } from '@tanstack/react-query';
import { NEVER, of } from 'rxjs';
import { buildVehicle } from '../../../testing/buildVehicle';
import { getAccountKey, getEventKey } from '../api/queryKeys';
import { RideCache } from '../rides/RideCache';
import { applySocketEvents } from './cacheUpdates';
import type { RealtimeClient } from './RealtimeClient';

jest.useFakeTimers();

const LOADED_VAN = buildVehicle({ load: 3 });

test.each([
  {
    eventName: 'account.updated',
    queryKey: getAccountKey(),
    staleData: { memberships: [{ active: true }] },
    payload: { account: { memberships: [] } },
    expected: { memberships: [] },
  },
  {
    eventName: 'duty.updated',
    queryKey: getEventKey('event', 'duty'),
    staleData: { startedAt: '2027-07-13T06:00:00Z' },
    payload: { eventId: 'event', duty: { startedAt: null } },
    expected: { startedAt: null },
  },
  {
    eventName: 'vehicles.updated',
    queryKey: getEventKey('event', 'vehicles'),
    staleData: [buildVehicle()],
    payload: { eventId: 'event', vehicles: [LOADED_VAN], removedIds: [] },
    expected: [LOADED_VAN],
  },
])(
  'an older response does not undo $eventName',
  async ({ eventName, queryKey, staleData, payload, expected }) => {
    const queryClient = new QueryClient();
    queryClient.setQueryData(queryKey, staleData);
    void queryClient.prefetchQuery({ queryKey, queryFn: () => staleData });
    const realtime = {
      observeEvent: (name: string) =>
        name === eventName ? of(payload) : NEVER,
    } as unknown as RealtimeClient;

    applySocketEvents(realtime, queryClient, new RideCache(queryClient));
    await jest.advanceTimersByTimeAsync(1);

    expect(queryClient.getQueryData(queryKey)).toEqual(expected);
  },
);
