// The user's settings.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { SignOutButton } from './SignOutButton';

export function AccountSettingsScreen({
  navigation,
}: ScreenProps<'AccountSettings'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={t('settings.title')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <SignOutButton />
    </Screen>
  );
}
