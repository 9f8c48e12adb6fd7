// Renders a query's data, or its loading, offline or error state while it has none.
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { describeError } from '../../services/api/errorMessages';

export type QueryState<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'fetchStatus'
> & {
  refetch: () => Promise<unknown>;
};

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Defaults to the skeleton of a list. */
  skeleton?: ReactNode;
  /** Uses the smaller error state, for a sheet or a section. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  isCompact,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error === null && query.fetchStatus !== 'paused') {
    return skeleton;
  }
  return (
    <ErrorState
      message={describeError(query.error) ?? t('errors.network')}
      isCompact={isCompact}
      onRetry={() => void query.refetch()}
    />
  );
}
