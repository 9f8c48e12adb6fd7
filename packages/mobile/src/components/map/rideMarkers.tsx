// The markers of a ride's map.
import type { MapMarker } from '../../adapters/dependencies';
import { getPositionFreshness } from '../../helpers/location/positionAge';
import { i18next } from '../../i18n';
import type { Position, Stop } from '../../services/api/types';
import { RiderMarker } from './RiderMarker';
import { StopMarker } from './StopMarker';
import { VehicleMarker } from './VehicleMarker';

export function buildStopMarker(stop: Stop): MapMarker {
  return {
    key: `stop/${stop.id}/${stop.kind}/${stop.name}`,
    coordinates: stop,
    content: <StopMarker name={stop.name} kind={stop.kind} />,
    accessibilityLabel: stop.name,
  };
}

export function buildRiderMarker(
  position: Position,
  serverNow: number,
): MapMarker | null {
  const freshness = getPositionFreshness(position, serverNow);
  if (freshness === 'unavailable') {
    return null;
  }
  return {
    key: `rider/${freshness}`,
    coordinates: position,
    content: <RiderMarker isStale={freshness === 'aged'} />,
    accessibilityLabel: i18next.t('location.markers.rider'),
    zIndex: 1,
  };
}

export function buildVehicleMarker(
  position: Position,
  isLive: boolean,
): MapMarker {
  const state = isLive ? 'busy' : 'stale';
  return {
    key: `vehicle/${state}`,
    coordinates: position,
    content: <VehicleMarker state={state} />,
    accessibilityLabel: i18next.t(
      isLive ? 'location.markers.vehicle' : 'location.markers.lastKnownVehicle',
    ),
    zIndex: 2,
  };
}
