// The map on which a stop is placed, among the event's other stops.
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Coordinates, MapHandle } from '../../../adapters/dependencies';
import { EventMap } from '../../../components/map/EventMap';
import { buildStopMarker } from '../../../components/map/rideMarkers';
import { RoundMarker } from '../../../components/map/RoundMarker';
import { useMembership } from '../../../context/ActiveEventContext';
import { useDesignTokens } from '../../../context/AppearanceContext';
import { useIsOffline } from '../../../hooks/connection/useSocket';
import { useStops } from '../../../hooks/event/useStops';
import { useTimezones } from '../../../hooks/organizer/useTimezones';
import { createStyles } from '../../../theme/createStyles';

const CITY_RADIUS_DEGREES = 0.04;

interface StopLocationMapProps {
  ref: Ref<MapHandle>;
  stopId: string | undefined;
  location: Coordinates | null;
  onPress: (location: Coordinates) => void;
}

export function StopLocationMap({
  ref,
  stopId,
  location,
  onPress,
}: StopLocationMapProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const eventArea = useEventArea();
  const otherStops = useStops().data?.filter(({ id }) => id !== stopId) ?? [];

  const markers = otherStops.map(buildStopMarker);
  if (location) {
    markers.push({
      key: 'location',
      coordinates: location,
      accessibilityLabel: t('organizer.stops.location'),
      zIndex: 1,
      content: (
        <RoundMarker color="brand">
          <MapPin size={18} color={colors.onBrand} />
        </RoundMarker>
      ),
    });
  }

  return (
    <View style={styles.frame}>
      <EventMap
        ref={ref}
        markers={markers}
        fitPoints={location ? [location] : eventArea}
        isOffline={isOffline}
        onPress={onPress}
      />
    </View>
  );
}

/** Returns the event's stops, or without any, the corners of the city that names its timezone. */
function useEventArea(): Coordinates[] {
  const { timezone } = useMembership().event;
  const stops = useStops().data;
  const city = useTimezones().data?.find(({ name }) => name === timezone);
  if (stops?.length !== 0 || city === undefined) {
    return stops ?? [];
  }
  return [-CITY_RADIUS_DEGREES, CITY_RADIUS_DEGREES].map(offset => ({
    lat: city.lat + offset,
    lng: city.lng + offset,
  }));
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    height: 250,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
}));
