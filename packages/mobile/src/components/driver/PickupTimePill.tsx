// How long a rider has waited, or when the pickup is due.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../helpers/durations';
import { getEventDate } from '../../helpers/eventTime';
import { isEarlyForRide } from '../../helpers/ride/driving';
import { useNow } from '../../hooks/ui/useNow';
import { formatMinutes, formatRelativeDay } from '../../i18n/formats';
import type { Ride } from '../../services/api/types';
import { Pill } from '../common/Pill';

interface PickupTimePillProps {
  ride: Ride;
  timezone: string;
}

export function PickupTimePill({
  ride,
  timezone,
}: PickupTimePillProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const waitMinutes = Math.floor(
    (now - Date.parse(ride.requestedFor)) / MINUTE_MS,
  );
  const duration = formatMinutes(Math.abs(waitMinutes));
  const date = getEventDate(ride.requestedFor, timezone);
  const today = getEventDate(now, timezone);

  if (waitMinutes > 0) {
    return (
      <Pill tone="warning" label={t('driver.ride.waitingFor', { duration })} />
    );
  }
  if (waitMinutes === 0 || !ride.isScheduled) {
    return <Pill tone="warning" label={t('driver.ride.waiting')} />;
  }
  // Shortly before midnight, "Tomorrow" would hide that the pickup is close.
  if (date !== today && isEarlyForRide(ride, now)) {
    return <Pill tone="primary" label={formatRelativeDay(date, today)} />;
  }
  return <Pill label={t('driver.ride.dueIn', { duration })} />;
}
