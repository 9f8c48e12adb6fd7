// The signed-in user's account and memberships.
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserServices } from '../../context/SessionContext';
import { getAccountKey } from '../../services/api/queryKeys';
import type { Account, Locale, Membership } from '../../services/api/types';

export function useAccount(): UseQueryResult<Account> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: getAccountKey(),
    queryFn: () => api.get('/me', {}),
    meta: { isPersisted: true },
  });
}

export function useRedeemInvite(): UseMutationResult<
  Membership,
  Error,
  string
> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: code => api.post('/invites/redeem', { body: { code } }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: getAccountKey() }),
  });
}

/** Keeps the account's locale, which mail and push use, equal to the app's language. */
export function useLocaleSync(accountLocale: Locale): void {
  const { api, queryClient } = useUserServices();
  const language = useTranslation().i18n.language as Locale;
  const { mutate: saveLocale } = useMutation({
    mutationFn: (locale: Locale) => api.put('/me/locale', { body: { locale } }),
    onSuccess: account => queryClient.setQueryData(getAccountKey(), account),
    networkMode: 'online',
  });
  useEffect(() => {
    if (accountLocale !== language) {
      saveLocale(language);
    }
  }, [accountLocale, language, saveLocale]);
}
