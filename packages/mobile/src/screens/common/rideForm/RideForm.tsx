// The fields of the ride form, their validation and their submission.
import { useEffect, useRef, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollHandle } from '../../../components/common/Screen';
import { FormTextField } from '../../../components/form/FormTextField';
import { useMembership } from '../../../context/ActiveEventContext';
import {
  EMPTY_RIDE_VALUES,
  type RideFormValues,
} from '../../../helpers/ride/rideForm';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { useRideSubmission } from '../../../hooks/rides/useRideSubmission';
import { describeError } from '../../../services/api/errorMessages';
import {
  ApiError,
  hasErrorCode,
  type ErrorCode,
} from '../../../services/api/errors';
import { buildTextRules, inputLimits } from '../../../services/api/formRules';
import type { Ride, RideInput, Stop } from '../../../services/api/types';
import { FormScreen } from '../FormScreen';
import { PassengersField } from './PassengersField';
import { PickupTimeField } from './PickupTimeField';
import { StopsField } from './StopsField';

export interface RideFormProps {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  stops: Stop[];
  /** When these change, the fields that the user has not edited follow. */
  initialValues?: RideFormValues;
  submitRide: (input: RideInput) => Promise<Ride>;
  /** Leaves the form after a save. By default it goes back. */
  onSaved?: (ride: Ride) => void;
  /** Leaves the form for the rider's open ride. By default the refusal is shown. */
  onOpenRideExists?: (rideId: string) => void;
  /** Further fields, shown above the stops. */
  children?: ReactNode;
  /** The input in `children`; undefined while they are empty. */
  childValues?: object;
  /** Called at each submit; false prevents it. `children` show their own error. */
  validateChildren?: () => boolean;
}

type ErrorTarget = 'passengers' | 'requestedFor' | 'form';

const ERROR_TARGETS: Partial<Record<ErrorCode, ErrorTarget>> = {
  too_many_passengers: 'passengers',
  capacity_exceeded: 'passengers',
  outside_service_hours: 'requestedFor',
  time_in_past: 'requestedFor',
};

export function RideForm({
  title,
  submitLabel,
  stops,
  initialValues = EMPTY_RIDE_VALUES,
  submitRide,
  onSaved,
  onOpenRideExists,
  children,
  childValues,
  validateChildren = () => true,
}: RideFormProps): ReactNode {
  const { t } = useTranslation();
  const { maxPassengersPerRequest } = useMembership().event;
  const { control, formState, handleSubmit, setValues } = useForm({
    values: initialValues,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const values = { ...initialValues, ...useWatch({ control }) };
  const isDirty = Object.keys(formState.dirtyFields).length > 0;
  const guard = useDiscardGuard(isDirty || childValues !== undefined);
  const submission = useRideSubmission(submitRide, childValues);
  // A prefilled stop that was archived since counts as not chosen.
  const fromStop = stops.find(stop => stop.id === values.fromStopId);
  const toStop = stops.find(stop => stop.id === values.toStopId);
  const timeError = selectError(submission.error, 'requestedFor');
  const scrollRef = useRef<ScrollHandle>(null);

  // On a small screen the refusal of the time appears below the visible area.
  useEffect(() => {
    if (timeError !== null) {
      scrollRef.current?.scrollToEnd();
    }
  }, [timeError]);

  function handleChange(changes: Partial<RideFormValues>): void {
    setValues(changes, { shouldDirty: true });
    if (submission.isError) {
      submission.reset();
    }
  }

  function handleError(error: Error): void {
    if (onOpenRideExists && hasErrorCode(error, 'open_ride_exists')) {
      guard.leaveForm(() => onOpenRideExists(error.details.rideId));
    }
  }

  function submitValues(): void {
    if (!validateChildren() || !fromStop || !toStop || fromStop === toStop) {
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    submission.mutate(
      { ...values, fromStopId: fromStop.id, toStopId: toStop.id },
      {
        onSuccess: ride => guard.leaveForm(onSaved && (() => onSaved(ride))),
        onError: handleError,
      },
    );
  }

  return (
    <FormScreen
      title={title}
      guard={guard}
      submitLabel={submitLabel}
      isSubmitting={submission.isPending}
      error={describeError(selectError(submission.error, 'form'))}
      scrollRef={scrollRef}
      onSubmit={() => handleSubmit(submitValues)()}
    >
      {children}
      <StopsField
        stops={stops}
        fromStop={fromStop}
        toStop={toStop}
        isSubmitted={formState.isSubmitted}
        onChange={handleChange}
      />
      <PassengersField
        value={values.passengers}
        limit={Math.max(maxPassengersPerRequest, initialValues.passengers)}
        error={describeError(selectError(submission.error, 'passengers'))}
        onChange={passengers => handleChange({ passengers })}
      />
      <PickupTimeField
        value={values.requestedFor}
        error={timeError}
        onChange={requestedFor => handleChange({ requestedFor })}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('ride.form.note')}
        placeholder={t('ride.form.notePlaceholder')}
        multiline
        hasCounter
        {...buildTextRules(inputLimits.RideInput.note)}
      />
    </FormScreen>
  );
}

/** Returns `error` if it is shown at `target`, otherwise null. */
function selectError(error: Error | null, target: ErrorTarget): Error | null {
  const fieldName =
    error instanceof ApiError ? ERROR_TARGETS[error.body.code] : undefined;
  return (fieldName ?? 'form') === target ? error : null;
}
