// Replaces the ride form while the data that it needs is missing.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { QueryContent, type QueryState } from '../QueryContent';

interface RideFormFallbackProps {
  title: string;
  query: QueryState<unknown>;
  /** Explains why the loaded data allows no form. */
  children?: ReactNode;
}

export function RideFormFallback({
  title,
  query,
  children,
}: RideFormFallbackProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader title={title} onClose={() => navigation.goBack()} />
      }
    >
      <QueryContent query={query}>{() => children}</QueryContent>
    </Screen>
  );
}
