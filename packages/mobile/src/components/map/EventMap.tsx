// The map of an event. Without a map, or without its tiles, the rest of the screen stays usable.
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type {
  Coordinates,
  MapHandle,
  MapRegion,
  MapViewProps,
} from '../../adapters/dependencies';
import { useDependencies } from '../../context/DependenciesContext';
import { createStyles } from '../../theme/createStyles';
import { Pill } from '../common/Pill';
import { EmptyState } from '../feedback/EmptyState';

const TILE_TIMEOUT_MS = 10_000;
const NO_PADDING = { top: 0, bottom: 0 };
const CITY_EXTENT = { latDelta: 0.08, lngDelta: 0.08 };
const EUROPE_REGION = { lat: 48, lng: 14, latDelta: 20, lngDelta: 20 };

interface EventMapProps extends Omit<
  MapViewProps,
  'initialRegion' | 'padding' | 'onTilesLoaded'
> {
  /** The camera frames these at first, and again when `fitKey` or `padding` changes; not when they move. */
  fitPoints?: Coordinates[];
  fitKey?: string;
  padding?: MapViewProps['padding'];
  isOffline?: boolean;
  /** Shown just above the sheet. */
  notice?: ReactNode;
}

function getInitialRegion([firstPoint]: Coordinates[]): MapRegion {
  return firstPoint
    ? { lat: firstPoint.lat, lng: firstPoint.lng, ...CITY_EXTENT }
    : EUROPE_REGION;
}

export function EventMap({
  ref,
  fitPoints = [],
  fitKey,
  padding = NO_PADDING,
  isOffline = false,
  notice,
  ...mapProps
}: EventMapProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const mapRef = useRef<MapHandle>(null);
  const [hasTiles, setHasTiles] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      fitToCoordinates: points => mapRef.current?.fitToCoordinates(points),
    }),
    [],
  );

  // The map library has no event for a tile error.
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const hasFitPoints = fitPoints.length > 0;
  const fitCamera = useEffectEvent(() =>
    mapRef.current?.fitToCoordinates(fitPoints),
  );
  useEffect(() => {
    if (hasFitPoints) {
      fitCamera();
    }
  }, [hasFitPoints, fitKey, padding.top, padding.bottom]);

  if (!MapView) {
    return (
      <View style={styles.container}>
        <View style={[styles.overlay, styles.centered, padding]}>
          <EmptyState
            icon={MapPinOff}
            title={t('map.unavailable')}
            body={t('map.unavailableHint')}
            isCompact
          />
        </View>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        initialRegion={getInitialRegion(fitPoints)}
        padding={padding}
        onTilesLoaded={() => setHasTiles(true)}
        {...mapProps}
      />
      {(isOffline || (hasTimedOut && !hasTiles)) && (
        <View style={[styles.overlay, padding]}>
          <Pill
            tone="warning"
            icon={MapPinOff}
            label={t(isOffline ? 'map.offline' : 'map.unavailable')}
          />
        </View>
      )}
      <View style={[styles.overlay, styles.notice, padding]}>{notice}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: { flex: 1, backgroundColor: colors.mapLand, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
  notice: { justifyContent: 'flex-end', paddingBottom: spacing.sm },
  centered: { justifyContent: 'center' },
}));
