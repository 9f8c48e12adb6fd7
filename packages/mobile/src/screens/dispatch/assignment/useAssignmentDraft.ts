// The choices in the assign sheet, and the vehicle and driver that follow from them.
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useVehicleRanking } from '../../../hooks/dispatch/useRideDispatch';
import { useDebouncedValue } from '../../../hooks/ui/useDebouncedValue';
import type {
  Person,
  RankedVehicle,
  Ride,
  VehicleRanking,
} from '../../../services/api/types';

export interface AssignmentDraft {
  rankingQuery: UseQueryResult<VehicleRanking>;
  search: string;
  /** The first usable vehicle that changes the assignment. */
  best?: RankedVehicle;
  /** The dispatcher's choice, else `best`, else the ride's current vehicle. */
  selected?: RankedVehicle;
  /** The named driver, else the driver of the selected vehicle. */
  driver: Person | null;
  /** Whether the selection has no driver, or equals the ride's current assignment. */
  needsDriver: boolean;
  setSearch: (search: string) => void;
  selectVehicle: (vehicleId: string) => void;
  selectDriver: (driver: Person | null) => void;
}

export function useAssignmentDraft(ride: Ride): AssignmentDraft {
  const [search, setSearch] = useState('');
  const [vehicleId, selectVehicle] = useState<string | null>(null);
  const [namedDriver, selectDriver] = useState<Person | null>(null);
  const rankingQuery = useVehicleRanking(ride.id, {
    search: useDebouncedValue(search.trim()),
    driverMembershipId: namedDriver?.membershipId,
  });

  function isCurrentAssignment({ vehicle, driver }: RankedVehicle): boolean {
    return (
      vehicle.id === ride.vehicle?.id &&
      (namedDriver ?? driver)?.membershipId === ride.driver?.membershipId
    );
  }

  const usableVehicles =
    rankingQuery.data?.items.filter(ranked => ranked.hasEnoughSeats) ?? [];
  const best = usableVehicles.find(ranked => !isCurrentAssignment(ranked));
  const selected =
    usableVehicles.find(({ vehicle }) => vehicle.id === vehicleId) ??
    best ??
    usableVehicles[0];
  const driver = namedDriver ?? selected?.driver ?? null;

  return {
    rankingQuery,
    search,
    best,
    selected,
    driver,
    needsDriver:
      selected !== undefined &&
      (driver === null || isCurrentAssignment(selected)),
    setSearch,
    selectVehicle,
    selectDriver,
  };
}
