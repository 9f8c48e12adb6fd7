// Tells a driver why a ride can no longer be shown.
import CircleOff from 'lucide-react-native/icons/circle-off';
import CircleX from 'lucide-react-native/icons/circle-x';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnavailableReason } from '../../helpers/ride/driving';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import { EmptyState } from '../feedback/EmptyState';

const REASON_ICONS = {
  taken: UserCheck,
  cancelled: CircleX,
  revoked: UserMinus,
  unknown: CircleOff,
};

interface RideUnavailableStateProps {
  reason: UnavailableReason;
  onBack: () => void;
}

export function RideUnavailableState({
  reason,
  onBack,
}: RideUnavailableStateProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`driver.unavailable.${reason}.title`);
  useScreenReaderMessage(title);

  return (
    <EmptyState
      icon={REASON_ICONS[reason]}
      tone="warning"
      title={title}
      body={t(`driver.unavailable.${reason}.body`)}
      action={{ label: t('driver.ride.backToRides'), onPress: onBack }}
    />
  );
}
