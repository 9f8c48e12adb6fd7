// Shown after a render error. Signing out removes the cached data, in case that caused it.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useSession } from '../../context/SessionContext';
import { SignOutButton } from '../settings/SignOutButton';

export function RenderErrorScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { services } = useSession();

  return (
    <Screen isScrollable footer={services && <SignOutButton />}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('common.renderErrorTitle')}
        body={t('common.renderErrorBody')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
