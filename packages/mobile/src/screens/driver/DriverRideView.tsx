// A ride's map, its details in the sheet, and the driver's next action.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Divider } from '../../components/common/Divider';
import { Pill } from '../../components/common/Pill';
import { PillRow } from '../../components/common/PillRow';
import { Notice } from '../../components/feedback/Notice';
import { SheetScrollView } from '../../components/map/SheetScrollView';
import { PassengerPill } from '../../components/ride/PassengerPill';
import { RideNote } from '../../components/ride/RideNote';
import { RouteSummary } from '../../components/ride/RouteSummary';
import { formatEventTime } from '../../helpers/eventTime';
import { getNextStop } from '../../helpers/ride/driving';
import { isAwaitingPickup, isOpenRide } from '../../helpers/rides';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import { useEventClock } from '../../hooks/useEventClock';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { MeetingPoint } from '../common/MeetingPoint';
import { QueueFailureNotices } from '../common/QueueFailureNotices';
import { RideContactRow } from '../common/RideContactRow';
import { RideMapLayout } from '../common/RideMapLayout';
import { NavigateButton } from './NavigateButton';
import { RideActionButtons } from './RideActionButtons';
import { RideStatePills } from './RideStatePills';
import { StopDistance } from './StopDistance';

const SNAP_POINTS = [0.2, 0.54, 1];

interface DriverRideViewProps {
  ride: Ride;
  isRevoked: boolean;
  onBack: () => void;
}

export function DriverRideView({
  ride,
  isRevoked,
  onBack,
}: DriverRideViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timezone } = useEventClock();
  const nextStop = getNextStop(ride);
  const headline = t(`driver.headlines.${ride.status}`, {
    stopName: nextStop.name,
  });
  const passengers = t('ride.passengerCount', { count: ride.passengers });
  useScreenReaderMessage(headline);

  return (
    <RideMapLayout
      ride={ride}
      snapPoints={SNAP_POINTS}
      topTrailing={isOpenRide(ride) && <NavigateButton stop={nextStop} />}
      footer={<RideActionButtons ride={ride} onBack={onBack} />}
    >
      <SheetScrollView>
        <QueueFailureNotices rideId={ride.id} />
        {isRevoked && ride.status === 'requested' && (
          <Notice
            tone="warning"
            title={t('driver.unavailable.revoked.title')}
            message={t('driver.unavailable.revoked.body')}
          />
        )}
        <PillRow>
          <RideStatePills ride={ride} />
          {ride.isScheduled && isAwaitingPickup(ride) && (
            <Pill
              label={t('driver.ride.pickupAt', {
                time: formatEventTime(ride.requestedFor, timezone),
              })}
            />
          )}
          {ride.rider === null && <PassengerPill count={ride.passengers} />}
          {isAwaitingPickup(ride) && <StopDistance ride={ride} />}
        </PillRow>
        <View style={styles.route}>
          <AppText role="heading" variant="title">
            {headline}
          </AppText>
          <RouteSummary
            fromName={ride.fromStop.name}
            toName={ride.toStop.name}
          />
        </View>
        {ride.rider && (
          <>
            <Divider />
            <RideContactRow
              ride={ride}
              contact={ride.rider}
              subtitle={[passengers, ...ride.riderGroupNames].join(' · ')}
            />
          </>
        )}
        <RideNote note={ride.note} />
        {isOpenRide(ride) && <MeetingPoint stop={nextStop} />}
      </SheetScrollView>
    </RideMapLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  route: { gap: spacing.sm },
}));
