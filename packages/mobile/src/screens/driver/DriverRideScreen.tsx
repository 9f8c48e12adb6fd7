// One ride as its driver sees it, or the reason why they no longer can.
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { RideCardSkeleton } from '../../components/driver/RideCardSkeleton';
import { RideUnavailableState } from '../../components/driver/RideUnavailableState';
import {
  getUnavailableReason,
  type UnavailableReason,
} from '../../helpers/ride/driving';
import { isReadableRide } from '../../helpers/rides';
import { useIsRideRevoked, useRide } from '../../hooks/rides/useRides';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/api/errors';
import { QueryContent } from '../common/QueryContent';
import { DriverRideView } from './DriverRideView';

export function DriverRideScreen({
  navigation,
  route,
}: ScreenProps<'RideDetail'>): ReactNode {
  const { rideId } = route.params;
  const query = useRide(rideId);
  const isRevoked = useIsRideRevoked(rideId);
  const handleBack = () => navigation.goBack();
  const renderReason = (reason: UnavailableReason) => (
    <RideUnavailableState reason={reason} onBack={handleBack} />
  );

  if (query.data && isReadableRide(query.data)) {
    return (
      <DriverRideView
        ride={query.data}
        isRevoked={isRevoked}
        onBack={handleBack}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader onBack={handleBack} />} isScrollable>
      {hasErrorCode(query.error, 'not_found') ? (
        renderReason('unknown')
      ) : (
        <QueryContent query={query} skeleton={<RideCardSkeleton />}>
          {({ status }) =>
            renderReason(isRevoked ? 'revoked' : getUnavailableReason(status))
          }
        </QueryContent>
      )}
    </Screen>
  );
}
