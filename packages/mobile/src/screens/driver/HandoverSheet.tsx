// Confirms taking a vehicle from its previous drivers, and offers their assigned rides.
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { formatName } from '../../i18n/formats';
import type {
  ErrorDetailsByCode,
  Handover,
  Vehicle,
} from '../../services/api/types';

interface HandoverSheetProps {
  vehicle: Vehicle;
  details: ErrorDetailsByCode['handover_required'];
  onConfirm: (handover: Handover) => void;
  onCancel: () => void;
}

export function HandoverSheet({
  vehicle,
  details: { drivers, rideCount },
  onConfirm,
  onCancel,
}: HandoverSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isTakingRides, setIsTakingRides] = useState(rideCount > 0);

  return (
    <ConfirmSheet
      isVisible
      icon={KeyRound}
      title={t('driver.handover.title', { label: vehicle.label })}
      body={t('driver.handover.body', {
        names: drivers.map(({ name }) => formatName(name)).join(', '),
      })}
      confirmLabel={t('driver.handover.confirm')}
      onConfirm={() =>
        onConfirm(isTakingRides ? 'vehicle_and_rides' : 'vehicle')
      }
      onCancel={onCancel}
    >
      {rideCount > 0 && (
        <SwitchRow
          title={t('driver.handover.takeRides', { count: rideCount })}
          subtitle={t('driver.handover.takeRidesHint')}
          value={isTakingRides}
          onChange={setIsTakingRides}
        />
      )}
    </ConfirmSheet>
  );
}
