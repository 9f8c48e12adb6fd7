// Says that a position is old or missing. It renders nothing for a fresh one.
import Clock from 'lucide-react-native/icons/clock';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS, SECOND_MS } from '../../helpers/durations';
import {
  getPositionAgeMs,
  getPositionFreshness,
} from '../../helpers/location/positionAge';
import { formatMinutes } from '../../i18n/formats';
import type { Position } from '../../services/api/types';
import { Pill } from '../common/Pill';

interface PositionAgePillProps {
  position: Position | null;
  serverNow: number;
}

export function PositionAgePill({
  position,
  serverNow,
}: PositionAgePillProps): ReactNode {
  const { t } = useTranslation();
  const freshness = getPositionFreshness(position, serverNow);
  if (position === null || freshness === 'unavailable') {
    return (
      <Pill tone="warning" icon={LocateOff} label={t('location.unavailable')} />
    );
  }
  if (freshness === 'fresh') {
    return null;
  }
  const ageMs = getPositionAgeMs(position, serverNow);
  const age =
    ageMs < MINUTE_MS
      ? t('location.seconds', { seconds: Math.floor(ageMs / SECOND_MS) })
      : formatMinutes(ageMs / MINUTE_MS);
  return (
    <Pill tone="warning" icon={Clock} label={t('location.age', { age })} />
  );
}
