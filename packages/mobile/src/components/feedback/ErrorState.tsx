// Takes the position of content that failed to load.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  isCompact,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  useScreenReaderMessage(message);
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('common.loadFailed')}
      body={message}
      isCompact={isCompact}
      action={{
        label: t('common.retry'),
        variant: 'tinted',
        onPress: onRetry,
      }}
    />
  );
}
