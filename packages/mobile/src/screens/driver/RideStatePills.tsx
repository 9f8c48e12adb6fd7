// Where a ride stands for its driver: the wait before the pickup or the status after it, and unsent taps.
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/common/Pill';
import { PickupTimePill } from '../../components/driver/PickupTimePill';
import { StatusPill } from '../../components/ride/StatusPill';
import { formatEventTime } from '../../helpers/eventTime';
import { isAwaitingPickup } from '../../helpers/rides';
import { useHasQueuedAction } from '../../hooks/connection/useQueue';
import { useEventClock } from '../../hooks/useEventClock';
import type { Ride } from '../../services/api/types';

export function RideStatePills({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useEventClock();
  const hasQueuedAction = useHasQueuedAction(ride.id);

  return (
    <>
      {isAwaitingPickup(ride) ? (
        <PickupTimePill ride={ride} timezone={timezone} />
      ) : (
        <StatusPill
          status={ride.status}
          timeText={formatEventTime(ride.statusChangedAt, timezone)}
        />
      )}
      {hasQueuedAction && (
        <Pill tone="warning" icon={Clock} label={t('offline.waitingToSync')} />
      )}
    </>
  );
}
