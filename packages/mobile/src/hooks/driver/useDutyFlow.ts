// The steps of going on duty (vehicle, location, handover) and off duty (passengers, assigned rides).
import { useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { hasErrorCode } from '../../services/api/errors';
import type {
  DutyEndInput,
  ErrorDetailsByCode,
  Handover,
  Ride,
  Vehicle,
} from '../../services/api/types';
import { useOpenRides } from '../rides/useRides';
import { useDuty, useEndDuty, useStartDuty } from './useDuty';

type DutyStep =
  | { name: 'vehicle' }
  | { name: 'location'; vehicle: Vehicle }
  | {
      name: 'handover';
      vehicle: Vehicle;
      details: ErrorDetailsByCode['handover_required'];
    }
  | { name: 'passengers'; ride: Ride }
  | { name: 'assignedRides'; rideCount: number }
  | { name: 'submitting' }
  | { name: 'failed'; error: Error };

export interface DutyFlow {
  step: DutyStep | null;
  requestStart: () => void;
  requestEnd: () => void;
  openVehiclePicker: () => void;
  selectVehicle: (vehicle: Vehicle) => void;
  confirmLocation: (vehicle: Vehicle) => void;
  submitStart: (vehicle: Vehicle, handover?: Handover) => void;
  submitEnd: (input: DutyEndInput) => void;
  cancelStep: () => void;
}

export function useDutyFlow(): DutyFlow {
  const { geolocation } = useDependencies();
  const duty = useDuty().data;
  const rides = useOpenRides().data ?? [];
  const startDuty = useStartDuty();
  const endDuty = useEndDuty();
  const [step, setStep] = useState<DutyStep | null>(null);
  const clearStep = () => setStep(null);

  function requestStart(): void {
    const vehicle = duty?.vehicle;
    setStep(vehicle ? { name: 'location', vehicle } : { name: 'vehicle' });
  }

  function selectVehicle(vehicle: Vehicle): void {
    if (duty?.startedAt) {
      submitStart(vehicle);
    } else {
      setStep({ name: 'location', vehicle });
    }
  }

  function confirmLocation(vehicle: Vehicle): void {
    setStep({ name: 'submitting' });
    // Duty starts whatever becomes of the permission request.
    void Promise.allSettled([geolocation.requestPermission()]).then(() =>
      submitStart(vehicle),
    );
  }

  function submitStart(vehicle: Vehicle, handover?: Handover): void {
    setStep({ name: 'submitting' });
    startDuty.mutate(
      { vehicleId: vehicle.id, handover },
      {
        onSuccess: clearStep,
        onError: error =>
          setStep(
            hasErrorCode(error, 'handover_required')
              ? { name: 'handover', vehicle, details: error.details }
              : { name: 'failed', error },
          ),
      },
    );
  }

  // The server checks these too, but cannot see queued taps.
  function requestEnd(): void {
    const ride = rides.find(({ status }) => status === 'picked_up');
    if (ride) {
      setStep({ name: 'passengers', ride });
    } else if (rides.length > 0) {
      setStep({ name: 'assignedRides', rideCount: rides.length });
    } else {
      submitEnd({ keepAssignedRides: false });
    }
  }

  function submitEnd(input: DutyEndInput): void {
    setStep({ name: 'submitting' });
    endDuty.mutate(input, {
      onSuccess: clearStep,
      onError: error =>
        setStep(
          hasErrorCode(error, 'assigned_rides_remain')
            ? { name: 'assignedRides', rideCount: error.details.rideCount }
            : { name: 'failed', error },
        ),
    });
  }

  return {
    step,
    requestStart,
    requestEnd,
    openVehiclePicker: () => setStep({ name: 'vehicle' }),
    selectVehicle,
    confirmLocation,
    submitStart,
    submitEnd,
    cancelStep: clearStep,
  };
}
