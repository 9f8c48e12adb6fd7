// Adds, changes or deletes a vehicle.
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import type { Option } from '../../../components/sheets/OptionSheet';
import { useDrivers } from '../../../hooks/dispatch/useDrivers';
import {
  useDeleteVehicle,
  useSaveVehicle,
  useVehicles,
} from '../../../hooks/event/useVehicles';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { formatName } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/types';
import { describeError } from '../../../services/api/errorMessages';
import { hasErrorCode } from '../../../services/api/errors';
import {
  buildTextRules,
  inputLimits,
  showFieldViolations,
} from '../../../services/api/formRules';
import type { Driver, Vehicle } from '../../../services/api/types';
import { DeleteButton } from '../../common/DeleteButton';
import { FormScreen } from '../../common/FormScreen';
import { FieldOptions } from '../FieldOptions';

const LIMITS = inputLimits.VehicleInput;

export function VehicleFormScreen({
  route,
}: ScreenProps<'VehicleForm'>): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles().data;
  const drivers = useDrivers();
  const [vehicle] = useState(
    vehicles?.find(({ id }) => id === route.params?.vehicleId),
  );
  const form = useForm({
    defaultValues: {
      label: vehicle?.label ?? '',
      plate: vehicle?.plate ?? '',
      seats: vehicle?.seats.toString() ?? '',
      driverMembershipId: vehicle?.defaultDriver?.membershipId ?? null,
    },
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const saveVehicle = useSaveVehicle(vehicle?.id);

  function validateSeats(text: string | null): string | true {
    const seats = Number(text);
    const { minimum, maximum } = LIMITS.seats;
    return (
      (Number.isInteger(seats) && seats >= minimum && seats <= maximum) ||
      t('organizer.numberRange', LIMITS.seats)
    );
  }

  function buildDriverOptions(
    activeDrivers: Driver[],
  ): Option<string | null>[] {
    return [
      { value: null, label: t('organizer.vehicles.noDriver') },
      ...activeDrivers.map(({ membershipId, name }) => ({
        value: membershipId,
        label: formatName(name),
      })),
    ];
  }

  function handleError(error: Error): void {
    showFieldViolations(form, error);
    if (hasErrorCode(error, 'plate_taken')) {
      form.setError(
        'plate',
        { message: describeError(error) },
        { shouldFocus: true },
      );
    }
  }

  const handleSubmit = form.handleSubmit(values =>
    saveVehicle.mutate(
      { ...values, seats: Number(values.seats) },
      { onSuccess: () => guard.leaveForm(), onError: handleError },
    ),
  );

  return (
    <FormScreen
      title={t(vehicle ? 'organizer.vehicles.edit' : 'organizer.vehicles.new')}
      guard={guard}
      isSubmitting={saveVehicle.isPending}
      error={
        hasErrorCode(saveVehicle.error, 'plate_taken')
          ? null
          : describeError(saveVehicle.error)
      }
      onSubmit={handleSubmit}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('organizer.vehicles.label')}
        placeholder={t('organizer.vehicles.labelExample')}
        {...buildTextRules(LIMITS.label)}
      />
      <FormTextField
        control={form.control}
        name="plate"
        label={t('organizer.vehicles.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...buildTextRules(LIMITS.plate)}
      />
      <FormTextField
        control={form.control}
        name="seats"
        label={t('organizer.vehicles.seats')}
        hint={t('organizer.vehicles.seatsHint')}
        inputMode="numeric"
        rules={{ validate: validateSeats }}
      />
      {typeof vehicle?.capacityOverride === 'number' && (
        <Notice
          message={t('organizer.vehicles.overrideNotice', {
            capacity: vehicle.capacityOverride,
          })}
        />
      )}
      <FieldOptions query={drivers}>
        {activeDrivers => (
          <FormSelectField
            control={form.control}
            name="driverMembershipId"
            label={t('organizer.vehicles.driver')}
            hint={t('organizer.vehicles.driverHint')}
            placeholder={t('organizer.vehicles.deactivatedDriver')}
            options={buildDriverOptions(activeDrivers)}
          />
        )}
      </FieldOptions>
      {vehicle && (
        <DeleteVehicleButton vehicle={vehicle} onDeleted={guard.leaveForm} />
      )}
    </FormScreen>
  );
}

function DeleteVehicleButton({
  vehicle,
  onDeleted,
}: {
  vehicle: Vehicle;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <DeleteButton
      label={t('organizer.vehicles.delete')}
      recordName={vehicle.label}
      consequence={t('organizer.vehicles.deleteBody')}
      deletion={useDeleteVehicle(vehicle.id)}
      onDeleted={onDeleted}
    />
  );
}
