// A ride's map: its stops, the path through them, the vehicle and the sharing rider.
import type { ReactNode } from 'react';
import type { Coordinates, MapViewProps } from '../../adapters/dependencies';
import { EventMap } from '../../components/map/EventMap';
import { PositionAgePill } from '../../components/map/PositionAgePill';
import {
  buildRiderMarker,
  buildStopMarker,
  buildVehicleMarker,
} from '../../components/map/rideMarkers';
import { useMembership } from '../../context/ActiveEventContext';
import { getPositionFreshness } from '../../helpers/location/positionAge';
import { useDeviceLocation } from '../../hooks/location/useDeviceLocation';
import { AGE_REFRESH_INTERVAL_MS } from '../../hooks/location/usePositionSelector';
import { useRideTracking } from '../../hooks/location/useRideTracking';
import { useNow } from '../../hooks/ui/useNow';
import type { Position, Ride } from '../../services/api/types';
import { convertDevicePosition } from '../../services/location/LocationTracker';

// About 200 m.
const GRID_CELL_DEGREES = 0.002;

interface RideMapProps {
  ride: Ride;
  padding: MapViewProps['padding'];
}

interface RidePositions {
  vehicle: Position | null;
  rider: Position | null;
  isLoading: boolean;
}

export function RideMap({ ride, padding }: RideMapProps): ReactNode {
  const serverNow = useNow(AGE_REFRESH_INTERVAL_MS);
  const isActive = ride.status === 'assigned' || ride.status === 'picked_up';
  const { vehicle, rider, isLoading } = useRidePositions(ride, isActive);
  const isLive =
    isActive && getPositionFreshness(vehicle, serverNow) !== 'unavailable';
  const stops =
    isLive && ride.status === 'picked_up'
      ? [ride.toStop]
      : [ride.fromStop, ride.toStop];
  const path = vehicle && isLive ? [vehicle, ...stops] : stops;
  const markers = [
    ...stops.map(buildStopMarker),
    rider && buildRiderMarker(rider, serverNow),
    vehicle && buildVehicleMarker(vehicle, isLive),
  ].filter(marker => marker !== null);
  // Framing the destination too would shrink the approach to a few points on screen.
  const isApproaching = isLive && ride.status === 'assigned';
  const fitPoints = markers
    .map(marker => marker.coordinates)
    .filter(point => !isApproaching || point !== ride.toStop);

  return (
    <EventMap
      padding={padding}
      markers={markers}
      path={path}
      fitPoints={fitPoints}
      fitKey={fitPoints.map(getGridCell).join()}
      notice={
        isActive &&
        !isLoading && (
          <PositionAgePill position={vehicle} serverNow={serverNow} />
        )
      }
    />
  );
}

function useRidePositions(ride: Ride, isActive: boolean): RidePositions {
  const { role } = useMembership();
  const { position: devicePosition } = useDeviceLocation();
  const { value: tracking, isLoading } = useRideTracking(ride, value => value);
  // A driver's own position needs no network.
  const vehicle =
    role === 'driver' && isActive && devicePosition
      ? convertDevicePosition(devicePosition)
      : (tracking?.driverPosition ?? null);
  const isRiderVisible = isActive && ride.shareLocation && tracking !== null;
  return {
    vehicle,
    rider: isRiderVisible ? tracking.riderPosition : null,
    isLoading: isLoading && tracking === null,
  };
}

/** The camera moves only when a point enters another cell, so that not every ping undoes the user's pan. */
function getGridCell({ lat, lng }: Coordinates): string {
  return [lat, lng].map(value => Math.round(value / GRID_CELL_DEGREES)).join();
}
