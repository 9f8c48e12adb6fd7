// The three figures at the top of the board. A figure whose data has not loaded shows a dash.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getWaitMinutes, getWaitTone } from '../../helpers/dispatch/rideFlags';
import { formatMinutes } from '../../i18n/formats';
import type { Ride, Vehicle } from '../../services/api/types';
import { MetricRow } from '../common/MetricRow';
import { MetricTile } from '../common/MetricTile';

const NO_VALUE = '–';
// A longer total does not fit in the tile.
const MAX_DISPLAYED_TOTAL = 99;

interface BoardMetricsProps {
  /** Oldest first. */
  pendingRides?: Ride[];
  vehicles?: Vehicle[];
  now: number;
}

export function BoardMetrics({
  pendingRides,
  vehicles,
  now,
}: BoardMetricsProps): ReactNode {
  const { t } = useTranslation();
  const oldestRide = pendingRides?.[0];
  const waitMinutes = oldestRide ? getWaitMinutes(oldestRide, now) : 0;

  function formatOnDutyCount(fleet: Vehicle[]): string {
    const part = fleet.filter(vehicle => vehicle.dutyDriver !== null).length;
    return fleet.length > MAX_DISPLAYED_TOTAL
      ? String(part)
      : t('dispatch.metrics.share', { part, total: fleet.length });
  }

  return (
    <MetricRow>
      <MetricTile
        label={t('dispatch.tabs.pending')}
        value={String(pendingRides?.length ?? NO_VALUE)}
      />
      <MetricTile
        label={t('dispatch.metrics.longestWait')}
        value={oldestRide ? formatMinutes(waitMinutes) : NO_VALUE}
        tone={getWaitTone(waitMinutes)}
      />
      <MetricTile
        label={t('dispatch.onDuty')}
        value={vehicles ? formatOnDutyCount(vehicles) : NO_VALUE}
      />
    </MetricRow>
  );
}
