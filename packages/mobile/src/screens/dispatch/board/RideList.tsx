// The board's pending or active rides under day headings. Flagged active rides come first.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BoardEmptyState } from '../../../components/dispatch/BoardEmptyState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { SectionHeading } from '../../../components/lists/SectionHeading';
import { SheetList } from '../../../components/map/SheetList';
import {
  groupRidesByDay,
  searchRides,
} from '../../../helpers/dispatch/boardLists';
import { getWaitMinutes } from '../../../helpers/dispatch/rideFlags';
import type { RideFlagGetter } from '../../../hooks/dispatch/useRideFlags';
import { useEventClock } from '../../../hooks/useEventClock';
import { formatDayHeading } from '../../../i18n/formats';
import type { Ride } from '../../../services/api/types';
import { createStyles } from '../../../theme/createStyles';
import { QueryContent, type QueryState } from '../../common/QueryContent';
import { DispatchRideRow } from '../DispatchRideRow';

interface RideListProps {
  listName: 'pending' | 'active';
  /** The source of `rides`. */
  query: QueryState<unknown>;
  rides: Ride[];
  search: string;
  now: number;
  getFlag: RideFlagGetter;
  onRidePress: (ride: Ride) => void;
  /** Shown above the first heading. */
  children: ReactNode;
}

interface RideListItem {
  ride: Ride;
  /** Set on the first ride of a section. */
  heading: string | null;
}

export function RideList({
  listName,
  query,
  rides,
  search,
  now,
  getFlag,
  onRidePress,
  children,
}: RideListProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useListItems(
    searchRides(rides, search),
    ride => listName === 'active' && getFlag(ride) !== null,
  );
  const bookingAction = {
    label: t('dispatch.booking.forSomeone'),
    onPress: () => navigation.navigate('BookRide'),
  };

  return (
    <SheetList
      data={items}
      keyboardDismissMode="on-drag"
      keyExtractor={({ ride }) => ride.id}
      ListHeaderComponent={
        children ? <View style={styles.header}>{children}</View> : null
      }
      ListEmptyComponent={
        <QueryContent
          query={query}
          skeleton={<ListSkeleton isGrouped={false} />}
          isCompact
        >
          {() => (
            <BoardEmptyState
              listName={listName}
              search={search}
              action={listName === 'pending' ? bookingAction : undefined}
            />
          )}
        </QueryContent>
      }
      renderItem={({ item: { ride, heading } }) => (
        <>
          {heading !== null && (
            <View style={styles.heading}>
              <SectionHeading title={heading} />
            </View>
          )}
          <DispatchRideRow
            ride={ride}
            flag={getFlag(ride)}
            waitMinutes={getWaitMinutes(ride, now)}
            onPress={onRidePress}
          />
        </>
      )}
    />
  );
}

function useListItems(
  rides: Ride[],
  isUrgent: (ride: Ride) => boolean,
): RideListItem[] {
  const { t } = useTranslation();
  const { timezone, today } = useEventClock();
  const days = groupRidesByDay(
    rides.filter(ride => !isUrgent(ride)),
    timezone,
  );
  return [
    ...buildSection(t('dispatch.needsAttention'), rides.filter(isUrgent)),
    ...days.flatMap(day =>
      buildSection(formatDayHeading(day.date, today), day.rides),
    ),
  ];
}

function buildSection(heading: string, rides: Ride[]): RideListItem[] {
  return rides.map((ride, index) => ({
    ride,
    heading: index === 0 ? heading : null,
  }));
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingTop: spacing.sm },
  // SectionHeading is indented for a card, and these rows have none.
  heading: { marginLeft: -spacing.xs, paddingTop: spacing.xs },
}));
