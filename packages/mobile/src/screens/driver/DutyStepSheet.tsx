// The sheet of the current step of going on or off duty.
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { DutyFlow } from '../../hooks/driver/useDutyFlow';
import { HandoverSheet } from './HandoverSheet';
import { VehiclePickerSheet } from './VehiclePickerSheet';

export function DutyStepSheet({ flow }: { flow: DutyFlow }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { step, cancelStep } = flow;

  function handleOpenRide(rideId: string): void {
    cancelStep();
    navigation.navigate('RideDetail', { rideId });
  }

  switch (step?.name) {
    case 'vehicle':
      return (
        <VehiclePickerSheet
          onSelect={flow.selectVehicle}
          onClose={cancelStep}
        />
      );
    case 'location':
      return (
        <ConfirmSheet
          isVisible
          icon={LocateFixed}
          tone="primary"
          title={t('driver.location.title')}
          body={t('driver.location.explanation')}
          confirmLabel={t('driver.location.continue')}
          onConfirm={() => flow.confirmLocation(step.vehicle)}
          onCancel={cancelStep}
        />
      );
    case 'handover':
      return (
        <HandoverSheet
          vehicle={step.vehicle}
          details={step.details}
          onConfirm={handover => flow.submitStart(step.vehicle, handover)}
          onCancel={cancelStep}
        />
      );
    case 'passengers':
      return (
        <ConfirmSheet
          isVisible
          icon={Users}
          title={t('driver.duty.passengersTitle')}
          body={t('driver.duty.passengersBody', {
            stopName: step.ride.toStop.name,
          })}
          confirmLabel={t('driver.duty.openRide')}
          cancelLabel={t('driver.duty.stay')}
          onConfirm={() => handleOpenRide(step.ride.id)}
          onCancel={cancelStep}
        />
      );
    case 'assignedRides':
      return (
        <ConfirmSheet
          isVisible
          icon={ClipboardList}
          title={t('driver.duty.assignedTitle', { count: step.rideCount })}
          body={t('driver.duty.assignedBody')}
          confirmLabel={t('driver.duty.end')}
          cancelLabel={t('driver.duty.stay')}
          onConfirm={() => flow.submitEnd({ keepAssignedRides: true })}
          onCancel={cancelStep}
        />
      );
    default:
      return null;
  }
}
