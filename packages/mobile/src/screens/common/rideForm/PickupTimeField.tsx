// The pickup time of the ride form: now, or a date and time in the event's timezone.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { getDefaultScheduledTime } from '../../../helpers/ride/rideForm';
import { getServerTime } from '../../../services/serverClock';
import { PickupTimeRefusal } from './PickupTimeRefusal';
import { ScheduledTimeRow } from './ScheduledTimeRow';

interface PickupTimeFieldProps {
  /** An ISO timestamp, or null for now. */
  value: string | null;
  error: Error | null;
  onChange: (value: string | null) => void;
}

const MODES = ['now', 'schedule'] as const;

export function PickupTimeField({
  value,
  error,
  onChange,
}: PickupTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const [lastScheduledTime, setLastScheduledTime] = useState(value);

  function handleModeChange(mode: (typeof MODES)[number]): void {
    const scheduledTime = value ?? lastScheduledTime;
    setLastScheduledTime(scheduledTime);
    onChange(
      mode === 'now'
        ? null
        : (scheduledTime ?? getDefaultScheduledTime(getServerTime())),
    );
  }

  return (
    <Card>
      <SegmentedControl
        accessibilityLabel={t('ride.form.pickup')}
        options={MODES.map(mode => ({
          value: mode,
          label: t(`ride.form.${mode}`),
        }))}
        value={value === null ? 'now' : 'schedule'}
        onChange={handleModeChange}
      />
      {value !== null && (
        <ScheduledTimeRow
          value={value}
          isRefused={error !== null}
          onChange={onChange}
        />
      )}
      {error !== null && (
        <PickupTimeRefusal error={error} onAcceptTime={onChange} />
      )}
    </Card>
  );
}
