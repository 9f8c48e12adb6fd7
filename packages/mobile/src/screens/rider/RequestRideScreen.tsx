// Requests a ride: from scratch, to a match, or as a repetition of a finished ride.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../context/ActiveEventContext';
import { useShowBanner } from '../../context/BannerContext';
import {
  buildMatchValues,
  buildRepeatValues,
  type RideFormValues,
} from '../../helpers/ride/rideForm';
import { isReadableRide } from '../../helpers/rides';
import { useUpcomingMatches } from '../../hooks/event/useUpcomingMatches';
import { useFinishedRides, useRide } from '../../hooks/rides/useRides';
import { useNow } from '../../hooks/ui/useNow';
import { useEventServices } from '../../hooks/useEventServices';
import type { ScreenProps } from '../../navigation/types';
import { RideFormFallback } from '../common/rideForm/RideFormFallback';
import { RideFormScreen } from '../common/rideForm/RideFormScreen';

export function RequestRideScreen({
  route,
}: ScreenProps<'RequestRide'>): ReactNode {
  const { matchId, repeatedRideId } = route.params ?? {};
  if (matchId) {
    return <MatchRequest matchId={matchId} />;
  }
  return repeatedRideId ? (
    <RepeatedRequest rideId={repeatedRideId} />
  ) : (
    <RequestForm />
  );
}

function MatchRequest({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const match = useUpcomingMatches().data?.find(({ id }) => id === matchId);
  const pastRidesQuery = useFinishedRides();

  // Only the first load is awaited. If it fails, the form asks for the origin.
  if (pastRidesQuery.isLoading && !pastRidesQuery.isFetched) {
    return (
      <RideFormFallback title={t('rider.request')} query={pastRidesQuery} />
    );
  }
  return (
    <RequestForm
      prefill={match && buildMatchValues(match, pastRidesQuery.data ?? [], now)}
    />
  );
}

function RepeatedRequest({ rideId }: { rideId: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { maxPassengersPerRequest } = useMembership().event;
  const rideQuery = useRide(rideId);
  const ride = rideQuery.data;

  if (!ride || !isReadableRide(ride)) {
    return <RideFormFallback title={t('rider.request')} query={rideQuery} />;
  }
  return (
    <RequestForm
      prefill={buildRepeatValues(ride, maxPassengersPerRequest, now)}
    />
  );
}

function RequestForm({ prefill }: { prefill?: RideFormValues }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'RequestRide'>['navigation']>();
  const showBanner = useShowBanner();
  const { api, path } = useEventServices();
  // The prefill depends on the clock, and must not change while the form is open.
  const [initialValues] = useState(prefill);

  /** Replaces the form, or the repeated ride beneath it, so that Back leads home. */
  function openRide(rideId: string): void {
    navigation.popTo('RideDetail', { rideId });
  }

  function handleOpenRideExists(rideId: string): void {
    openRide(rideId);
    showBanner({
      title: t('rider.openRideTitle'),
      body: t('rider.openRideBody'),
    });
  }

  return (
    <RideFormScreen
      title={t('rider.request')}
      submitLabel={t('rider.request')}
      initialValues={initialValues}
      submitRide={body => api.post('/events/{event_id}/rides', { path, body })}
      onSaved={ride => openRide(ride.id)}
      onOpenRideExists={handleOpenRideExists}
    />
  );
}
