// Says above all screens that the app is offline, and whether changes are waiting.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBanner } from '../../components/feedback/StatusBanner';
import { useQueueItems } from '../../hooks/connection/useQueue';
import { useIsOffline } from '../../hooks/connection/useSocket';
import { isPendingItem } from '../../services/offline/queueItems';

export function ConnectionBanner({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasPendingItems = useQueueItems().some(isPendingItem);
  const message = t(
    hasPendingItems ? 'offline.changesPending' : 'offline.lastKnownData',
  );

  return (
    <StatusBanner message={isOffline ? message : null}>{children}</StatusBanner>
  );
}
