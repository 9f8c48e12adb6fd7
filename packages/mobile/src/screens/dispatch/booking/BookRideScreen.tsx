// Books a ride for a participant, or for a guest who has no app.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowBanner } from '../../../context/BannerContext';
import { formatRoute } from '../../../helpers/rides';
import { useEventServices } from '../../../hooks/useEventServices';
import { formatName } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/types';
import { hasErrorCode } from '../../../services/api/errors';
import type { Ride, RideInput } from '../../../services/api/types';
import { RideFormScreen } from '../../common/rideForm/RideFormScreen';
import { RiderFields, type RiderChoice } from './RiderFields';

export function BookRideScreen({
  navigation,
}: ScreenProps<'BookRide'>): ReactNode {
  const { t } = useTranslation();
  const showBanner = useShowBanner();
  const { api, path } = useEventServices();
  const [choice, setChoice] = useState<RiderChoice>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [refusedPhone, setRefusedPhone] = useState<string>();
  const { rider, guest } = choice;

  function validateChoice(): boolean {
    setIsSubmitted(true);
    return guest ? guest.name.trim() !== '' : rider !== undefined;
  }

  async function submitRide(input: RideInput): Promise<Ride> {
    const body = {
      ...input,
      riderMembershipId: rider?.membershipId,
      guest: guest && { name: guest.name, phone: guest.phone.trim() || null },
    };
    try {
      return await api.post('/events/{event_id}/bookings', { path, body });
    } catch (error) {
      if (isPhoneViolation(error)) {
        setRefusedPhone(guest?.phone);
      }
      throw error;
    }
  }

  function handleSaved(ride: Ride): void {
    navigation.goBack();
    showBanner({
      tone: 'success',
      icon: CircleCheck,
      title: t('dispatch.booking.done', {
        name: formatName(ride.rider?.name ?? null),
      }),
      body: formatRoute(ride),
    });
  }

  return (
    <RideFormScreen
      title={t('dispatch.booking.title')}
      submitLabel={t('dispatch.booking.submit')}
      submitRide={submitRide}
      childValues={rider ?? guest}
      validateChildren={validateChoice}
      onSaved={handleSaved}
    >
      <RiderFields
        choice={choice}
        isSubmitted={isSubmitted}
        refusedPhone={refusedPhone}
        onChange={setChoice}
      />
    </RideFormScreen>
  );
}

function isPhoneViolation(error: unknown): boolean {
  return (
    hasErrorCode(error, 'invalid_input') &&
    error.details.violations.some(({ field }) => field === 'guest.phone')
  );
}
