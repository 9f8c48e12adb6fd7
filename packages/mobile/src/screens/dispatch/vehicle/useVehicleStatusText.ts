// Says whether a vehicle is on duty, and how old its position is.
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../helpers/durations';
import {
  getPositionAgeMs,
  getPositionFreshness,
} from '../../../helpers/location/positionAge';
import { AGE_REFRESH_INTERVAL_MS } from '../../../hooks/location/usePositionSelector';
import { useVehiclePosition } from '../../../hooks/location/useVehiclePositions';
import { useNow } from '../../../hooks/ui/useNow';
import type { Vehicle } from '../../../services/api/types';

export function useVehicleStatusText(vehicle: Vehicle): string {
  const { t } = useTranslation();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const position = useVehiclePosition(vehicle.id);
  const freshness = getPositionFreshness(position, now);

  if (vehicle.dutyDriver === null) {
    return t(vehicle.defaultDriver ? 'dispatch.offDuty' : 'dispatch.noDriver');
  }
  if (position === null || freshness === 'unavailable') {
    return t('location.unavailable');
  }
  const seconds = Math.floor(getPositionAgeMs(position, now) / SECOND_MS);
  return freshness === 'fresh'
    ? t('dispatch.vehicle.seenJustNow')
    : t('dispatch.vehicle.seenSecondsAgo', { seconds });
}
