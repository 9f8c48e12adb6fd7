// Renders a field once its options have loaded, and until then a placeholder of its size.
import type { ReactNode } from 'react';
import { Skeleton } from '../../components/feedback/Skeleton';
import { QueryContent, type QueryState } from '../common/QueryContent';

const FIELD_HEIGHT = 64;

interface FieldOptionsProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function FieldOptions<Data>(props: FieldOptionsProps<Data>): ReactNode {
  return (
    <QueryContent
      isCompact
      skeleton={<Skeleton height={FIELD_HEIGHT} />}
      {...props}
    />
  );
}
