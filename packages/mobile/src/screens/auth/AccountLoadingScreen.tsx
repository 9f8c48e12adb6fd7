// Shown after sign-in until the account has loaded for the first time.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeHeader } from '../../components/common/HomeHeader';
import { Screen } from '../../components/common/Screen';
import { SignOutButton } from '../settings/SignOutButton';
import { QueryContent, type QueryState } from '../common/QueryContent';

export function AccountLoadingScreen({
  query,
}: {
  query: QueryState<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable
      header={<HomeHeader title={t('auth.yourEvents')} />}
      footer={query.fetchStatus !== 'fetching' && <SignOutButton />}
    >
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
