import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { NetworkError } from '../../services/api/errors';
import type { RideInput } from '../../services/api/types';
import { useRideSubmission } from './useRideSubmission';

jest.mock('../../context/SessionContext', () => ({
  useUserServices: () => ({}),
}));
jest.useFakeTimers();

const DETAILS = { fromStopId: 'hotel', toStopId: 'arena', passengers: 1 };

/** Books the same ride for each of `riderNames` in turn; every response is lost. */
async function countClientIds(riderNames: string[]) {
  const queryClient = new QueryClient();
  const clientIds = new Set<string>();
  function submitRide({ clientId }: RideInput) {
    clientIds.add(clientId);
    return Promise.reject(new NetworkError());
  }
  const { result, rerender } = renderHook(
    (rider: object) => useRideSubmission(submitRide, rider),
    {
      wrapper: ({ children }: { children: ReactNode }) => (
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      ),
    },
  );
  for (const name of riderNames) {
    rerender({ name });
    result.current.mutate(DETAILS);
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
  return clientIds.size;
}

test('an unchanged retry repeats the client id', async () => {
  expect(await countClientIds(['Ana', 'Ana'])).toBe(1);
});

test('a retry for another rider has a new client id', async () => {
  expect(await countClientIds(['Ana', 'Ivan'])).toBe(2);
});
