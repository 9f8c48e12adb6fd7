// A ride's timeline, with its times in the event's timezone.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RideTimeline } from '../../components/ride/RideTimeline';
import { formatEventTime, getEventDate } from '../../helpers/eventTime';
import { listRideSteps } from '../../helpers/ride/rideTimeline';
import { useEventClock } from '../../hooks/useEventClock';
import { formatDayAndTime } from '../../i18n/formats';
import type { Ride } from '../../services/api/types';

export function RideStatusTimeline({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const clock = useEventClock();
  const { timezone, today } = clock;
  const steps = listRideSteps(ride);

  /** Names the day only where it differs from that of the previous step. */
  function formatStepTime(time: string, previousTime?: string | null): string {
    const previousDate = previousTime
      ? getEventDate(previousTime, timezone)
      : today;
    return getEventDate(time, timezone) === previousDate
      ? formatEventTime(time, timezone)
      : formatDayAndTime(time, clock);
  }

  return (
    <RideTimeline
      steps={steps.map(({ status, state, reachedAt }, index) => ({
        label: t(`ride.status.${status}`),
        state,
        timeText: reachedAt
          ? formatStepTime(reachedAt, steps[index - 1]?.reachedAt)
          : undefined,
      }))}
    />
  );
}
