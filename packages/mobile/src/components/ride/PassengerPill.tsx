// The number of passengers on a ride.
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../common/Pill';

export function PassengerPill({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      icon={Users}
      label={String(count)}
      accessibilityLabel={t('ride.passengerCount', { count })}
    />
  );
}
