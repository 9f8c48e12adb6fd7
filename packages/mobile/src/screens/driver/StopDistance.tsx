// The straight-line distance from the driver to a ride's next stop; nothing without a position.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { getDistanceKm } from '../../helpers/location/geo';
import { getNextStop } from '../../helpers/ride/driving';
import { isAwaitingPickup } from '../../helpers/rides';
import { useDeviceLocation } from '../../hooks/location/useDeviceLocation';
import type { Ride } from '../../services/api/types';

export function StopDistance({ ride }: { ride: Ride }): ReactNode {
  const { t, i18n } = useTranslation();
  const { position } = useDeviceLocation();
  if (position === null) {
    return null;
  }
  const distanceKm = getDistanceKm(position, getNextStop(ride));
  const distance = distanceKm.toLocaleString(i18n.language, {
    maximumFractionDigits: distanceKm < 10 ? 1 : 0,
  });

  return (
    <AppText variant="secondary" color="textSecondary">
      {t(
        isAwaitingPickup(ride)
          ? 'driver.ride.toPickup'
          : 'driver.ride.toDestination',
        { distance },
      )}
    </AppText>
  );
}
