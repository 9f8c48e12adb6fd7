// How many of a ride's four steps have been reached.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RideStatus } from '../../services/api/types';
import { SegmentBar } from './SegmentBar';

const STEPS: RideStatus[] = ['requested', 'assigned', 'picked_up', 'arrived'];

export function RideProgressBar({ status }: { status: RideStatus }): ReactNode {
  const { t } = useTranslation();
  const reachedCount = STEPS.indexOf(status) + 1;
  return (
    <SegmentBar
      accessibilityLabel={t('ride.progress', {
        status: t(`ride.status.${status}`),
      })}
      runs={[
        { color: 'primary', unitCount: reachedCount },
        { color: 'border', unitCount: STEPS.length - reachedCount },
      ]}
    />
  );
}
