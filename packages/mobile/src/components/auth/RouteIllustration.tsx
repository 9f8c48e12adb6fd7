// The sign-in picture: a vehicle on its way across a street map that fades into the page.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useDesignTokens } from '../../context/AppearanceContext';
import { StopMarker } from '../map/StopMarker';
import { StreetPattern } from '../map/StreetPattern';
import { VehicleMarker } from '../map/VehicleMarker';

const AIRPORT = { left: '22%', top: '38%' } as const;
const HOTEL = { left: '77%', top: '33%' } as const;
const VEHICLE = { left: '42%', top: '68%' } as const;
const VENUE = { left: '78%', top: '76%' } as const;
const ROUTE_SEGMENTS = [
  [AIRPORT, VEHICLE],
  [VEHICLE, VENUE],
] as const;

export function RouteIllustration(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useDesignTokens();

  return (
    <View aria-hidden style={styles.picture}>
      <StreetPattern />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.72" stopColor={colors.card} stopOpacity={0} />
            <Stop offset="0.99" stopColor={colors.card} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
        {ROUTE_SEGMENTS.map(([from, to]) => (
          <Line
            key={from.left}
            x1={from.left}
            y1={from.top}
            x2={to.left}
            y2={to.top}
            stroke={colors.primary}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray="1 9"
          />
        ))}
      </Svg>
      <View style={[styles.marker, AIRPORT]}>
        <StopMarker kind="airport" name={t('ride.stopKinds.airport')} />
      </View>
      <View style={[styles.marker, HOTEL]}>
        <StopMarker kind="hotel" name={t('ride.stopKinds.hotel')} />
      </View>
      <View style={[styles.marker, VENUE]}>
        <StopMarker kind="venue" name={t('ride.stopKinds.venue')} />
      </View>
      <View style={[styles.marker, VEHICLE]}>
        <VehicleMarker state="busy" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, minHeight: 200, overflow: 'hidden' },
  // A box whose centre is at the marker's position.
  marker: {
    position: 'absolute',
    width: 200,
    height: 80,
    marginLeft: -100,
    marginTop: -40,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
