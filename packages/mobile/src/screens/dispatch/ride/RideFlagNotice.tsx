// Explains a ride's flag, and offers the action that resolves it.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FLAG_TONES } from '../../../components/dispatch/flagTones';
import { Notice } from '../../../components/feedback/Notice';
import { useRideFlags } from '../../../hooks/dispatch/useRideFlags';
import { useNow } from '../../../hooks/ui/useNow';
import { useOpenDialer } from '../../../hooks/useOpenDialer';
import type { Ride } from '../../../services/api/types';

interface RideFlagNoticeProps {
  ride: Ride;
  onAssign: () => void;
}

export function RideFlagNotice({
  ride,
  onAssign,
}: RideFlagNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDialer = useOpenDialer();
  const getFlag = useRideFlags(useNow());
  const flag = getFlag(ride);
  if (flag === null) {
    return null;
  }

  const phone = ride.driver?.phone;
  const reassignAction = {
    label: t('dispatch.ride.findDriver'),
    onPress: onAssign,
  };
  const contactAction = phone
    ? { label: t('dispatch.ride.callDriver'), onPress: () => openDialer(phone) }
    : reassignAction;
  const actionsByFlag = {
    noVehicleLargeEnough: {
      label: t('dispatch.ride.changePassengers'),
      onPress: () => navigation.navigate('EditRide', { rideId: ride.id }),
    },
    waitingTooLong: { label: t('dispatch.ride.assignNow'), onPress: onAssign },
    driverDeactivated: reassignAction,
    driverOffDuty: reassignAction,
    positionStale: contactAction,
    pickupOverdue: contactAction,
  };

  return (
    <Notice
      tone={FLAG_TONES[flag]}
      title={t(`dispatch.flags.${flag}.title`)}
      message={t(`dispatch.flags.${flag}.body`)}
      action={actionsByFlag[flag]}
      actionPlacement="beneath"
    />
  );
}
