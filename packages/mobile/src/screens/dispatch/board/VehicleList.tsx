// The board's vehicles with their capacity bars. Those on duty come first.
import type { ReactNode } from 'react';
import { BoardEmptyState } from '../../../components/dispatch/BoardEmptyState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { SheetList } from '../../../components/map/SheetList';
import { searchVehicles } from '../../../helpers/dispatch/boardLists';
import { useVehicles } from '../../../hooks/event/useVehicles';
import { QueryContent } from '../../common/QueryContent';
import { VehicleRow } from './VehicleRow';

export function VehicleList({ search }: { search: string }): ReactNode {
  const vehiclesQuery = useVehicles();
  const vehicles = searchVehicles(vehiclesQuery.data ?? [], search);
  return (
    <SheetList
      data={[
        ...vehicles.filter(vehicle => vehicle.dutyDriver !== null),
        ...vehicles.filter(vehicle => vehicle.dutyDriver === null),
      ]}
      keyboardDismissMode="on-drag"
      keyExtractor={vehicle => vehicle.id}
      ListEmptyComponent={
        <QueryContent
          query={vehiclesQuery}
          skeleton={<ListSkeleton isGrouped={false} />}
          isCompact
        >
          {() => <BoardEmptyState listName="vehicles" search={search} />}
        </QueryContent>
      }
      renderItem={({ item }) => <VehicleRow vehicle={item} />}
    />
  );
}
