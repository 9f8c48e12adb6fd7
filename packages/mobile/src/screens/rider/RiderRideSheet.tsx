// The content of the sheet on the rider's ride screen.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Divider } from '../../components/common/Divider';
import { Notice } from '../../components/feedback/Notice';
import { SheetScrollView } from '../../components/map/SheetScrollView';
import { PlateBadge } from '../../components/ride/PlateBadge';
import { formatRoute, isAwaitingPickup, isOpenRide } from '../../helpers/rides';
import { useHasQueuedAction } from '../../hooks/connection/useQueue';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { MeetingPoint } from '../common/MeetingPoint';
import { QueueFailureNotices } from '../common/QueueFailureNotices';
import { RideContactRow } from '../common/RideContactRow';
import { RideStatusTimeline } from '../common/RideStatusTimeline';
import { ShareLocationRow } from '../common/ShareLocationRow';
import { PickupTimeLine } from './PickupTimeLine';
import { RideHeadline } from './RideHeadline';

export function RiderRideSheet({ ride }: { ride: Ride }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isQueued = useHasQueuedAction(ride.id);
  const passengerText = t('ride.passengerCount', { count: ride.passengers });

  return (
    <SheetScrollView>
      <View style={styles.texts}>
        <RideHeadline ride={ride} />
        <AppText variant="secondary" color="textSecondary">
          {`${formatRoute(ride)} · ${passengerText}`}
        </AppText>
        <PickupTimeLine ride={ride} />
      </View>
      <QueueFailureNotices rideId={ride.id} />
      {isQueued && (
        <Notice tone="warning" message={t('offline.waitingToSync')} />
      )}
      <RideContactRow
        ride={ride}
        contact={ride.driver}
        subtitle={ride.vehicle && <PlateBadge plate={ride.vehicle.plate} />}
      />
      {isAwaitingPickup(ride) && <MeetingPoint stop={ride.fromStop} />}
      <RideStatusTimeline ride={ride} />
      {isOpenRide(ride) && (
        <View>
          <Divider />
          <ShareLocationRow ride={ride} />
        </View>
      )}
      {ride.note !== '' && (
        <>
          <Divider />
          <View accessible style={styles.texts}>
            <AppText variant="caption" color="textSecondary">
              {t('rider.yourNote')}
            </AppText>
            <AppText>{ride.note}</AppText>
          </View>
        </>
      )}
    </SheetScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  texts: { gap: spacing.xs },
}));
