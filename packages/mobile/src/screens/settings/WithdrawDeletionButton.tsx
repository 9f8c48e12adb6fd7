// Withdraws the deletion request.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useShowBanner } from '../../context/BannerContext';
import { useWithdrawDeletion } from '../../hooks/account/useAccountSettings';
import { ErrorNotice } from '../common/ErrorNotice';

export function WithdrawDeletionButton(): ReactNode {
  const { t } = useTranslation();
  const showBanner = useShowBanner();
  const withdrawal = useWithdrawDeletion(() =>
    showBanner({
      icon: CircleCheck,
      tone: 'success',
      title: t('settings.deletion.withdrawn'),
    }),
  );

  return (
    <>
      <ErrorNotice error={withdrawal.error} />
      <Button
        label={t('settings.deletion.withdraw')}
        isLoading={withdrawal.isPending}
        onPress={() => withdrawal.mutate()}
      />
    </>
  );
}
