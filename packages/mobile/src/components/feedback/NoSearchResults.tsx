// The state of a list whose search matches nothing.
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoSearchResults({
  isCompact,
}: {
  isCompact?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.noResults')}
      body={t('common.noResultsHint')}
      isCompact={isCompact}
    />
  );
}
