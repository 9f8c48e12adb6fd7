// The content of the board's sheet: figures, tabs, search and the selected list.
import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardListName } from '../../../components/dispatch/BoardEmptyState';
import { BoardMetrics } from '../../../components/dispatch/BoardMetrics';
import { Notice } from '../../../components/feedback/Notice';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { SheetHeader } from '../../../components/map/SheetHeader';
import { useRideFlags } from '../../../hooks/dispatch/useRideFlags';
import { useVehicles } from '../../../hooks/event/useVehicles';
import { useOpenRides } from '../../../hooks/rides/useRides';
import { useNow } from '../../../hooks/ui/useNow';
import type { Ride } from '../../../services/api/types';
import { AssignSheet } from '../assignment/AssignSheet';
import { BoardToolbar } from './BoardToolbar';
import { RideList } from './RideList';
import { VehicleList } from './VehicleList';

const LIST_NAMES: BoardListName[] = ['pending', 'active', 'vehicles'];

export function BoardSheet({
  onSearchFocus,
}: {
  onSearchFocus: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const getFlag = useRideFlags(now);
  const ridesQuery = useOpenRides();
  const vehicles = useVehicles().data;
  const [listName, setListName] = useState<BoardListName>('pending');
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search.trim());
  const [rideToAssign, setRideToAssign] = useState<Ride | null>(null);

  const pendingRides = ridesQuery.data?.filter(
    ride => ride.status === 'requested',
  );
  const activeRides = ridesQuery.data?.filter(
    ride => ride.status !== 'requested',
  );
  const flaggedCount = activeRides?.filter(getFlag).length ?? 0;
  const isPendingList = listName === 'pending';

  const openRide = useCallback(
    (ride: Ride) => navigation.navigate('RideDetail', { rideId: ride.id }),
    [navigation],
  );

  return (
    <>
      <SheetHeader>
        <BoardMetrics
          pendingRides={pendingRides}
          vehicles={vehicles}
          now={now}
        />
        <SegmentedControl
          options={LIST_NAMES.map(value => ({
            value,
            label: t(`dispatch.tabs.${value}`),
          }))}
          value={listName}
          onChange={setListName}
        />
        <BoardToolbar
          search={search}
          onSearchChange={setSearch}
          onSearchFocus={onSearchFocus}
        />
      </SheetHeader>
      {listName === 'vehicles' ? (
        <VehicleList search={deferredSearch} />
      ) : (
        <RideList
          key={listName}
          listName={listName}
          query={ridesQuery}
          rides={(isPendingList ? pendingRides : activeRides) ?? []}
          search={deferredSearch}
          now={now}
          getFlag={getFlag}
          onRidePress={isPendingList ? setRideToAssign : openRide}
        >
          {isPendingList && flaggedCount > 0 && (
            <Notice
              tone="warning"
              message={t('dispatch.flaggedRides', { count: flaggedCount })}
              action={{
                label: t('dispatch.show'),
                onPress: () => setListName('active'),
              }}
            />
          )}
        </RideList>
      )}
      {rideToAssign && (
        <AssignSheet
          ride={rideToAssign}
          onOpenRide={() => openRide(rideToAssign)}
          onClose={() => setRideToAssign(null)}
        />
      )}
    </>
  );
}
