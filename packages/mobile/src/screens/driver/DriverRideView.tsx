// A ride's map, its details in the sheet, and the driver's next action.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Divider } from '../../components/common/Divider';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Pill } from '../../components/common/Pill';
import { MapSheetLayout } from '../../components/map/MapSheetLayout';
import { SheetScrollView } from '../../components/map/SheetScrollView';
import { PassengerPill } from '../../components/ride/PassengerPill';
import { RouteSummary } from '../../components/ride/RouteSummary';
import { getNextStop } from '../../helpers/driving';
import { formatEventTime } from '../../helpers/eventTime';
import { isAwaitingPickup, isOpenRide } from '../../helpers/rides';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import { useEventClock } from '../../hooks/useEventClock';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { MeetingPoint } from '../shared/MeetingPoint';
import { QueueFailureNotices } from '../shared/QueueFailureNotices';
import { RideContactRow } from '../shared/RideContactRow';
import { RideMap } from '../shared/RideMap';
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
    <MapSheetLayout
      renderMap={padding => <RideMap ride={ride} padding={padding} />}
      snapPoints={SNAP_POINTS}
      topLeading={
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          variant="floating"
          onPress={onBack}
        />
      }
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
        <View style={styles.pills}>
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
        </View>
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
        {!!ride.note && (
          <Notice tone="neutral" icon={StickyNote} message={ride.note} />
        )}
        {isOpenRide(ride) && <MeetingPoint stop={nextStop} />}
      </SheetScrollView>
    </MapSheetLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  route: { gap: spacing.sm },
}));
