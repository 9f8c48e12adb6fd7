// Sets or clears a capacity override. A value above the vehicle's seats needs a confirmation.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Stepper } from '../../../components/inputs/Stepper';
import { ListRow } from '../../../components/lists/ListRow';
import { CapacityBar } from '../../../components/ride/CapacityBar';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { ModalSheet } from '../../../components/sheets/ModalSheet';
import { useIsOffline } from '../../../hooks/connection/useSocket';
import { useSetCapacityOverride } from '../../../hooks/dispatch/useVehicleDispatch';
import { inputLimits } from '../../../services/api/formRules';
import type { Vehicle } from '../../../services/api/types';
import { ErrorNotice } from '../../common/ErrorNotice';
import { OfflineNotice } from '../OfflineNotice';

const LIMITS = inputLimits.CapacityInput.capacityOverride;

interface CapacitySheetProps {
  vehicle: Vehicle;
  onClose: () => void;
}

export function CapacitySheet({
  vehicle,
  onClose,
}: CapacitySheetProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mutation = useSetCapacityOverride(vehicle.id);
  const [capacity, setCapacity] = useState(vehicle.capacity);
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, load, seats } = vehicle;

  function saveCapacity(savedCapacity: number): void {
    setIsConfirming(false);
    setCapacity(savedCapacity);
    mutation.mutate(savedCapacity === seats ? null : savedCapacity, {
      onSuccess: onClose,
    });
  }

  return (
    <ModalSheet
      isVisible
      title={t('dispatch.capacity.title')}
      subtitle={`${label} · ${t('dispatch.capacity.seatCount', { count: seats })}`}
      onClose={onClose}
      footer={
        <>
          <OfflineNotice />
          <ErrorNotice error={mutation.error} />
          <Button
            label={t('forms.save')}
            isLoading={mutation.isPending}
            isDisabled={isOffline}
            onPress={() =>
              capacity > seats ? setIsConfirming(true) : saveCapacity(capacity)
            }
          />
          {vehicle.capacityOverride !== null && (
            <Button
              variant="neutral"
              label={t('dispatch.capacity.reset', { seats })}
              isDisabled={isOffline || mutation.isPending}
              onPress={() => saveCapacity(seats)}
            />
          )}
        </>
      }
    >
      <ListRow
        title={t('ride.form.passengers')}
        subtitle={t('dispatch.capacity.withoutDriver')}
        trailing={
          <Stepper
            label={t('dispatch.capacity.title')}
            value={capacity}
            min={LIMITS.minimum}
            max={LIMITS.maximum}
            onChange={setCapacity}
          />
        }
      />
      <CapacityBar capacity={capacity} load={load} />
      {load > capacity && (
        <Notice tone="warning" message={t('dispatch.capacity.belowLoad')} />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        icon={TriangleAlert}
        title={t('dispatch.capacity.aboveSeatsTitle')}
        body={t('dispatch.capacity.aboveSeatsBody', {
          label,
          seatsText: t('dispatch.capacity.seatCount', { count: seats }),
        })}
        confirmLabel={t('dispatch.capacity.aboveSeatsConfirm', { capacity })}
        onConfirm={() => saveCapacity(capacity)}
        onCancel={() => setIsConfirming(false)}
      />
    </ModalSheet>
  );
}
