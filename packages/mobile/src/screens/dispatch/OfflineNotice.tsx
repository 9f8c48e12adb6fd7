// Says why a dispatcher's action is disabled. It renders nothing while online.
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useIsOffline } from '../../hooks/connection/useSocket';

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    useIsOffline() && (
      <Notice
        tone="warning"
        icon={WifiOff}
        message={t('dispatch.needsConnection')}
      />
    )
  );
}
