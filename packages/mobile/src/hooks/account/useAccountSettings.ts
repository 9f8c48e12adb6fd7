// Changes to the signed-in user's own account.
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useUserServices } from '../../context/SessionContext';
import type { ApiClient } from '../../services/api/client';
import { getAccountKey } from '../../services/api/queryKeys';
import type { Account, ProfileInput } from '../../services/api/types';

type AccountMutation<Input = void> = UseMutationResult<Account, Error, Input>;

export function useUpdateProfile(): AccountMutation<ProfileInput> {
  return useAccountMutation((api, body) => api.put('/me/profile', { body }));
}

export function useSetLocationDefault(): AccountMutation<boolean> {
  return useAccountMutation((api, shareLocationDefault) =>
    api.put('/me/location-default', { body: { shareLocationDefault } }),
  );
}

export function useRequestDeletion(): AccountMutation {
  return useAccountMutation(api => api.put('/me/deletion-request', {}));
}

export function useWithdrawDeletion(onSuccess: () => void): AccountMutation {
  return useAccountMutation(
    api => api.delete('/me/deletion-request', {}),
    onSuccess,
  );
}

function useAccountMutation<Input>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Account>,
  onSuccess?: () => void,
): AccountMutation<Input> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: input => sendRequest(api, input),
    onSuccess: account => {
      queryClient.setQueryData(getAccountKey(), account);
      onSuccess?.();
    },
  });
}
