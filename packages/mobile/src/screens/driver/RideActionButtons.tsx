// The driver's next action on a ride, and No-show while the pickup is due.
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { NEXT_STEPS } from '../../helpers/ride/driving';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { useRideActions } from './RideActionContext';

const STEP_ICONS = { claim: Hand, 'pick-up': UserCheck, arrive: Flag };

interface RideActionButtonsProps {
  ride: Ride;
  onBack: () => void;
}

export function RideActionButtons({
  ride,
  onBack,
}: RideActionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLocked, requestAction } = useRideActions();
  const action = NEXT_STEPS[ride.status];

  if (action === undefined) {
    return (
      <Button
        label={t('driver.ride.backToRides')}
        size="large"
        variant="neutral"
        onPress={onBack}
      />
    );
  }
  return (
    <View style={styles.row}>
      {ride.status === 'assigned' && (
        <Button
          label={t('driver.actions.no-show')}
          size="large"
          variant="neutral"
          isDisabled={isLocked}
          style={styles.secondary}
          onPress={() => requestAction({ ride, action: 'no-show' })}
        />
      )}
      <Button
        label={t(`driver.actions.${action}`)}
        icon={STEP_ICONS[action]}
        size="large"
        isDisabled={isLocked}
        style={styles.primary}
        onPress={() => requestAction({ ride, action })}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  secondary: { maxWidth: '46%' },
  primary: { flex: 1 },
}));
