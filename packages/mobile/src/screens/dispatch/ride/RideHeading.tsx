// A ride's route, time, passenger count and status.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Pill } from '../../../components/common/Pill';
import { PillRow } from '../../../components/common/PillRow';
import { PassengerPill } from '../../../components/ride/PassengerPill';
import { StatusPill } from '../../../components/ride/StatusPill';
import { formatRoute } from '../../../helpers/rides';
import { useArrivalEstimate } from '../../../hooks/location/useArrivalEstimate';
import { useEventClock } from '../../../hooks/useEventClock';
import { formatDayAndTime, formatMinutes } from '../../../i18n/formats';
import type { Ride } from '../../../services/api/types';
import { createStyles } from '../../../theme/createStyles';

export function RideHeading({ ride }: { ride: Ride }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const clock = useEventClock();
  const arrivalMinutes = useArrivalEstimate(ride);

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {formatRoute(ride)}
      </AppText>
      <PillRow>
        <AppText variant="secondary" color="textSecondary">
          {formatDayAndTime(ride.requestedFor, clock)}
        </AppText>
        <PassengerPill count={ride.passengers} />
        <StatusPill status={ride.status} />
        {arrivalMinutes !== null && (
          <Pill
            label={t('dispatch.ranking.away', {
              duration: formatMinutes(arrivalMinutes),
            })}
          />
        )}
      </PillRow>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: spacing.xs },
}));
