// Signs out. It asks first when queued taps or messages would be lost.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSession } from '../../context/SessionContext';
import { useQueueItems } from '../../hooks/connection/useQueue';
import { isPendingItem } from '../../services/offline/queueItems';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const pendingCount = useQueueItems().filter(isPendingItem).length;
  const [step, setStep] = useState<'idle' | 'confirming' | 'signingOut'>(
    'idle',
  );

  function handleSignOut(): void {
    setStep('signingOut');
    void signOut().finally(() => setStep('idle'));
  }

  return (
    <>
      <Button
        variant="neutral"
        label={t('settings.signOut')}
        isLoading={step === 'signingOut'}
        onPress={pendingCount > 0 ? () => setStep('confirming') : handleSignOut}
      />
      <ConfirmSheet
        isVisible={step === 'confirming'}
        isDestructive
        icon={CloudOff}
        title={t('settings.unsentTitle')}
        body={t('settings.unsentBody', { count: pendingCount })}
        confirmLabel={t('settings.signOutAnyway')}
        onConfirm={handleSignOut}
        onCancel={() => setStep('idle')}
      />
    </>
  );
}
