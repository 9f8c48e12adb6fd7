// Says why a pickup time was refused, and offers the next service window.
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import {
  formatEventTime,
  formatPeriodEnd,
  getEventDate,
} from '../../../helpers/eventTime';
import { useNow } from '../../../hooks/ui/useNow';
import { useEventClock } from '../../../hooks/useEventClock';
import { formatLocalizedDate } from '../../../i18n/formats';
import { describeError } from '../../../services/api/errorMessages';
import { hasErrorCode } from '../../../services/api/errors';

interface PickupTimeRefusalProps {
  error: Error;
  /** Receives an ISO timestamp, or null for now. */
  onAcceptTime: (requestedFor: string | null) => void;
}

export function PickupTimeRefusal({
  error,
  onAcceptTime,
}: PickupTimeRefusalProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useEventClock();
  const now = useNow();
  const leaveNowAction = {
    label: t('ride.form.leaveNow'),
    onPress: () => onAcceptTime(null),
  };

  if (!hasErrorCode(error, 'outside_service_hours')) {
    return (
      <Notice
        tone="danger"
        icon={Clock}
        message={describeError(error)}
        actionPlacement="beneath"
        action={leaveNowAction}
      />
    );
  }
  const { requestedFor, nextWindow } = error.details;
  if (nextWindow === null) {
    return (
      <Notice
        tone="danger"
        icon={Clock}
        message={t('ride.form.serviceEnded')}
      />
    );
  }

  const date = getEventDate(nextWindow.startsAt, timezone);
  const start = formatEventTime(nextWindow.startsAt, timezone);
  const hasWindowStarted = Date.parse(nextWindow.startsAt) <= now;
  const acceptWindowAction = {
    label: t('ride.form.useWindow', {
      weekday: formatLocalizedDate(date, 'weekday'),
      start,
    }),
    onPress: () => onAcceptTime(nextWindow.startsAt),
  };
  return (
    <Notice
      tone="danger"
      icon={Clock}
      message={t('ride.form.nextWindow', {
        time: formatEventTime(requestedFor, timezone),
        date: formatLocalizedDate(date),
        start,
        end: formatPeriodEnd(formatEventTime(nextWindow.endsAt, timezone)),
      })}
      actionPlacement="beneath"
      action={hasWindowStarted ? leaveNowAction : acceptWindowAction}
    />
  );
}
