// The frame of both home tabs. The duty card scrolls with the rides, so that small phones keep room for them.
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { RideCardSkeleton } from '../../components/driver/RideCardSkeleton';
import { useDuty } from '../../hooks/driver/useDuty';
import type { DutyFlow } from '../../hooks/driver/useDutyFlow';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { AnnouncementNotice } from '../announcements/AnnouncementNotice';
import { EventHomeHeader } from '../common/EventHomeHeader';
import { QueryContent, type QueryState } from '../common/QueryContent';
import { QueueFailureNotices } from '../common/QueueFailureNotices';
import { DriverRideCard } from './DriverRideCard';
import { DutyPanel } from './DutyPanel';

export interface RideTabProps {
  query: QueryState<Ride[]>;
  dutyFlow: DutyFlow;
}

interface DriverHomeTabProps extends RideTabProps {
  emptyState: ReactNode;
  listFooter?: ReactElement;
}

export function DriverHomeTab({
  query,
  dutyFlow,
  emptyState,
  listFooter,
}: DriverHomeTabProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const dutyQuery = useDuty();
  const refetch = () => Promise.all([query.refetch(), dutyQuery.refetch()]);
  const { isRefreshing, onRefresh } = usePullToRefresh(refetch);
  // Without the duty state, an empty list has no explanation yet.
  const { data, error, fetchStatus } = dutyQuery.data ? query : dutyQuery;

  return (
    <Screen header={<EventHomeHeader />} isPadded={false} hasTabBar>
      <FlashList
        data={query.data}
        keyExtractor={ride => ride.id}
        renderItem={({ item: ride }) => <DriverRideCard ride={ride} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <DutyPanel flow={dutyFlow} />
            {/* A notice on a hidden screen would be announced a second time. */}
            {isFocused && <QueueFailureNotices />}
            <AnnouncementNotice />
          </View>
        }
        ListEmptyComponent={
          <QueryContent<unknown>
            query={{ data, error, fetchStatus, refetch }}
            skeleton={<RideCardSkeleton />}
            isCompact
          >
            {() => emptyState}
          </QueryContent>
        }
        ListFooterComponent={listFooter}
        contentContainerStyle={styles.content}
        // By default, a notice or ride that appears at the top would be scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
}));
