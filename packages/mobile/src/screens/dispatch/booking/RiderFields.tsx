// The fields that say for whom a ride is booked.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/inputs/SelectField';
import { TextField } from '../../../components/inputs/TextField';
import { formatName } from '../../../i18n/formats';
import { inputLimits } from '../../../services/api/formRules';
import type { Rider } from '../../../services/api/types';
import { RiderPickerSheet } from './RiderPickerSheet';

const LIMITS = inputLimits.GuestInput;

/** At most one of the two is set. */
export interface RiderChoice {
  rider?: Rider;
  guest?: { name: string; phone: string };
}

interface RiderFieldsProps {
  choice: RiderChoice;
  isSubmitted: boolean;
  /** The phone number that the server last refused. */
  refusedPhone?: string;
  onChange: (choice: RiderChoice) => void;
}

export function RiderFields({
  choice: { rider, guest },
  isSubmitted,
  refusedPhone,
  onChange,
}: RiderFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const choiceText = guest
    ? t('dispatch.booking.guest')
    : rider && formatName(rider.name);

  function handleSelect(choice: RiderChoice): void {
    setIsPicking(false);
    onChange(choice);
  }

  return (
    <>
      <SelectField
        label={t('people.roles.rider')}
        value={choiceText}
        error={
          isSubmitted && !choiceText
            ? t('dispatch.booking.riderRequired')
            : null
        }
        onPress={() => setIsPicking(true)}
      />
      {guest && (
        <>
          <TextField
            label={t('dispatch.booking.guestName')}
            value={guest.name}
            error={
              isSubmitted && guest.name.trim() === ''
                ? t('validation.required')
                : null
            }
            autoCapitalize="words"
            maxLength={LIMITS.name.maxLength}
            onChangeText={name => onChange({ guest: { ...guest, name } })}
          />
          <TextField
            label={t('dispatch.booking.guestPhone')}
            hint={t('dispatch.booking.guestPhoneHint')}
            value={guest.phone}
            error={
              guest.phone === refusedPhone
                ? t('settings.profile.phoneInvalid')
                : null
            }
            inputMode="tel"
            maxLength={LIMITS.phone.maxLength}
            onChangeText={phone => onChange({ guest: { ...guest, phone } })}
          />
        </>
      )}
      {isPicking && (
        <RiderPickerSheet
          onSelectRider={selectedRider =>
            handleSelect({ rider: selectedRider })
          }
          onSelectGuest={name =>
            handleSelect({ guest: guest ?? { name, phone: '' } })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
