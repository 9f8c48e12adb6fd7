// Tells the rider what is happening with a ride, and announces each change of its status.
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { getHeadlineKey } from '../../helpers/ride/rideHeadline';
import { useArrivalEstimate } from '../../hooks/location/useArrivalEstimate';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import { formatFirstName, formatMinutes } from '../../i18n/formats';
import type { Ride } from '../../services/api/types';

export function RideHeadline({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const name = ride.driver?.name
    ? formatFirstName(ride.driver.name)
    : t('rider.yourDriver');
  const statusText = t(`rider.headlines.${getHeadlineKey(ride)}`, { name });
  const estimatedMinutes = useArrivalEstimate(ride);
  const nextStop = ride.status === 'picked_up' ? 'destination' : 'pickup';
  // The estimate is not announced, since it changes every minute.
  useScreenReaderMessage(isFocused ? statusText : null);

  return (
    <AppText role="heading" variant="title">
      {estimatedMinutes === null
        ? statusText
        : t(`rider.estimates.${nextStop}`, {
            name,
            duration: formatMinutes(estimatedMinutes),
          })}
    </AppText>
  );
}
