// What a rider can do with a ride: edit or cancel it before the pickup, and repeat it once it has finished.
import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { formatRoute, isAwaitingPickup } from '../../helpers/rides';
import { useQueueRideAction } from '../../hooks/connection/useQueue';
import { useOpenRides } from '../../hooks/rides/useRides';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';

interface RiderRideActionsProps {
  ride: Ride;
}

export function RiderRideActions({ ride }: RiderRideActionsProps): ReactNode {
  return isAwaitingPickup(ride) ? (
    <ChangeActions ride={ride} />
  ) : (
    <RepeatAction ride={ride} />
  );
}

function ChangeActions({ ride }: RiderRideActionsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queueRideAction = useQueueRideAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    queueRideAction(ride, 'cancel');
  }

  return (
    <View style={styles.buttons}>
      {ride.status === 'requested' && (
        <Button
          label={t('rider.edit')}
          variant="neutral"
          size="small"
          onPress={() => navigation.navigate('EditRide', { rideId: ride.id })}
          style={styles.button}
        />
      )}
      <Button
        label={t('rider.cancel.action')}
        variant="danger"
        size="small"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        icon={CircleX}
        title={t('rider.cancel.title')}
        body={t(
          ride.driver ? 'rider.cancel.bodyWithDriver' : 'rider.cancel.body',
          { route: formatRoute(ride) },
        )}
        confirmLabel={t('rider.cancel.action')}
        cancelLabel={t('rider.cancel.keep')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

function RepeatAction({ ride }: RiderRideActionsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOpenRide = useOpenRides().data?.some(({ id }) => id !== ride.id);

  return (
    <>
      {hasOpenRide && (
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.reason}
        >
          {t('rider.openRideBody')}
        </AppText>
      )}
      <Button
        label={t('rider.requestAgain')}
        icon={RotateCw}
        isDisabled={hasOpenRide}
        onPress={() =>
          navigation.navigate('RequestRide', { repeatedRideId: ride.id })
        }
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  reason: { textAlign: 'center' },
}));
