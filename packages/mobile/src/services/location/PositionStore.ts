// Other members' positions. They stay out of the query cache, which is written to storage at each change.
import { BehaviorSubject, merge, tap, type Subscription } from 'rxjs';
import type {
  Position,
  RideTracking,
  VehiclePosition,
  VehiclesUpdated,
} from '../api/types';
import type { RealtimeClient } from '../realtime/RealtimeClient';

export type VehiclePositions = ReadonlyMap<string, VehiclePosition>;

export class PositionStore {
  /** The opened event's positions, by vehicle id. */
  readonly vehicles$ = new BehaviorSubject<VehiclePositions>(new Map());
  /** By ride id. */
  readonly rides$ = new BehaviorSubject<ReadonlyMap<string, RideTracking>>(
    new Map(),
  );

  applySocketEvents(realtime: RealtimeClient): Subscription {
    return merge(
      realtime.observeEvent('vehicle.ping').pipe(
        tap(({ vehicles, rides }) => {
          this.applyVehiclePositions(vehicles);
          this.applyRideTracking(rides);
        }),
      ),
      realtime
        .observeEvent('vehicles.updated')
        .pipe(tap(update => this.removeOffDutyPositions(update))),
    ).subscribe();
  }

  applyVehiclePositions(positions: VehiclePosition[]): void {
    this.vehicles$.next(
      new Map([...this.vehicles$.value, ...this.buildNewestEntries(positions)]),
    );
  }

  /** Also removes the vehicles that `positions` does not contain. */
  replaceVehiclePositions(positions: VehiclePosition[]): void {
    this.vehicles$.next(new Map(this.buildNewestEntries(positions)));
  }

  removeOffDutyPositions({
    vehicles,
  }: Pick<VehiclesUpdated, 'vehicles'>): void {
    const positions = new Map(this.vehicles$.value);
    for (const { id, dutyDriver } of vehicles) {
      if (positions.get(id)?.driverMembershipId !== dutyDriver?.membershipId) {
        positions.delete(id);
      }
    }
    this.vehicles$.next(positions);
  }

  applyRideTracking(updates: RideTracking[]): void {
    const rides = new Map(this.rides$.value);
    for (const update of updates) {
      const known = rides.get(update.rideId);
      if (!known || !isOlderTracking(update, known)) {
        rides.set(update.rideId, update);
      }
    }
    this.rides$.next(rides);
  }

  private buildNewestEntries(
    positions: VehiclePosition[],
  ): [string, VehiclePosition][] {
    return positions.map(position => {
      const known = this.vehicles$.value.get(position.vehicleId);
      const newest =
        known && isOlderPosition(position, known) ? known : position;
      return [position.vehicleId, newest];
    });
  }
}

/** Responses, and events from different server workers, can arrive out of order. */
function isOlderTracking(update: RideTracking, known: RideTracking): boolean {
  if (update.rideVersion !== known.rideVersion) {
    return update.rideVersion < known.rideVersion;
  }
  return (
    isOlderPosition(update.driverPosition, known.driverPosition) ||
    isOlderPosition(update.riderPosition, known.riderPosition)
  );
}

function isOlderPosition(
  position: Position | null,
  known: Position | null,
): boolean {
  return (
    position !== null &&
    known !== null &&
    Date.parse(position.at) < Date.parse(known.at)
  );
}
