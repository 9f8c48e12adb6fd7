// The board's map. It is the only part of the board that renders for every batch of pings.
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type {
  MapHandle,
  MapMarker,
  MapRegion,
  MapViewProps,
} from '../../../adapters/dependencies';
import { formatVehicleTitle } from '../../../components/dispatch/vehicleTexts';
import { ClusterMarker } from '../../../components/map/ClusterMarker';
import { EventMap } from '../../../components/map/EventMap';
import { buildStopMarker } from '../../../components/map/rideMarkers';
import {
  VehicleMarker,
  type VehicleMarkerState,
} from '../../../components/map/VehicleMarker';
import {
  canZoomSeparate,
  clusterPoints,
  type Cluster,
} from '../../../helpers/dispatch/markerClusters';
import { getPositionFreshness } from '../../../helpers/location/positionAge';
import { useIsOffline } from '../../../hooks/connection/useSocket';
import { useStops } from '../../../hooks/event/useStops';
import { useVehicles } from '../../../hooks/event/useVehicles';
import { AGE_REFRESH_INTERVAL_MS } from '../../../hooks/location/usePositionSelector';
import { useVehiclePositions } from '../../../hooks/location/useVehiclePositions';
import { useNow } from '../../../hooks/ui/useNow';
import type { Vehicle, VehiclePosition } from '../../../services/api/types';
import { ClusterSheet } from './ClusterSheet';

export function BoardMap({
  padding,
}: Pick<MapViewProps, 'padding'>): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { width, height } = useWindowDimensions();
  const stops = useStops().data ?? [];
  const positions = useVehiclePositions();
  const buildMarker = useMarkerBuilder();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [listedVehicleIds, setListedVehicleIds] = useState<Set<string> | null>(
    null,
  );

  function handleClusterPress(cluster: Cluster<VehiclePosition>): void {
    if (cluster.points.length === 1) {
      navigation.navigate('DispatchVehicle', {
        vehicleId: cluster.anchor.vehicleId,
      });
    } else if (canZoomSeparate(cluster)) {
      mapRef.current?.fitToCoordinates(cluster.points);
    } else {
      setListedVehicleIds(
        new Set(cluster.points.map(point => point.vehicleId)),
      );
    }
  }

  const viewport = region && { region, width, height };
  const markers = viewport && [
    // Of the stops whose labels would overlap, only the first is drawn.
    ...clusterPoints(stops, viewport).map(({ anchor }) =>
      buildStopMarker(anchor),
    ),
    ...clusterPoints(positions.values(), viewport).map(cluster => ({
      ...buildMarker(cluster),
      zIndex: 1,
      onPress: () => handleClusterPress(cluster),
    })),
  ];

  return (
    <>
      <EventMap
        ref={mapRef}
        padding={padding}
        markers={markers ?? []}
        fitPoints={stops}
        isOffline={isOffline}
        onRegionChange={setRegion}
      />
      {listedVehicleIds && (
        <ClusterSheet
          vehicleIds={listedVehicleIds}
          onClose={() => setListedVehicleIds(null)}
        />
      )}
    </>
  );
}

function useMarkerBuilder(): (cluster: Cluster<VehiclePosition>) => MapMarker {
  const { t } = useTranslation();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const vehicles = useVehicles().data;
  const vehiclesById = useMemo(
    () => new Map(vehicles?.map(vehicle => [vehicle.id, vehicle])),
    [vehicles],
  );

  return ({ anchor, points }) => {
    const count = points.length;
    if (count > 1) {
      return {
        key: `cluster/${anchor.vehicleId}/${count}`,
        coordinates: anchor,
        content: <ClusterMarker count={count} />,
        accessibilityLabel: t('dispatch.vehicleCount', { count }),
      };
    }
    const vehicle = vehiclesById.get(anchor.vehicleId);
    const state = getMarkerState(vehicle, anchor, now);
    return {
      key: `vehicle/${anchor.vehicleId}/${state}`,
      coordinates: anchor,
      content: <VehicleMarker state={state} />,
      accessibilityLabel: vehicle
        ? formatVehicleTitle(vehicle, vehicle.dutyDriver)
        : t('location.markers.vehicle'),
    };
  };
}

function getMarkerState(
  vehicle: Vehicle | undefined,
  position: VehiclePosition,
  now: number,
): VehicleMarkerState {
  if (getPositionFreshness(position, now) === 'unavailable') {
    return 'stale';
  }
  return vehicle?.load === 0 && vehicle.capacity > 0 ? 'idle' : 'busy';
}
