// Lets a driver choose among the event's vehicles, and shows who uses each.
import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import { useDuty } from '../../hooks/driver/useDuty';
import { useVehicles } from '../../hooks/event/useVehicles';
import { formatName } from '../../i18n/formats';
import type { Vehicle } from '../../services/api/types';
import { QueryContent } from '../common/QueryContent';

interface VehiclePickerSheetProps {
  onSelect: (vehicle: Vehicle) => void;
  onClose: () => void;
}

export function VehiclePickerSheet({
  onSelect,
  onClose,
}: VehiclePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const query = useVehicles();
  const vehicles = query.data ?? [];
  const currentVehicle = useDuty().data?.vehicle;

  function describeUse({ dutyDriver, defaultDriver }: Vehicle): string {
    if (dutyDriver) {
      return t('driver.vehicle.usedBy', { name: formatName(dutyDriver.name) });
    }
    return defaultDriver
      ? t('driver.vehicle.usualDriver', {
          name: formatName(defaultDriver.name),
        })
      : t('driver.vehicle.unused');
  }

  function buildOption(vehicle: Vehicle): Option<string> {
    const seats =
      vehicle.capacity === 0
        ? t('driver.vehicle.outOfService')
        : t('driver.vehicle.seatCount', { count: vehicle.capacity });
    return {
      value: vehicle.id,
      label: vehicle.label,
      subtitle: `${vehicle.plate} · ${seats}\n${describeUse(vehicle)}`,
      icon: BusFront,
    };
  }

  function handleSelect(vehicleId: string): void {
    const vehicle = vehicles.find(({ id }) => id === vehicleId);
    if (vehicle) {
      onSelect(vehicle);
    }
  }

  return (
    <OptionSheet
      isVisible
      title={t('driver.vehicle.choose')}
      options={vehicles.map(buildOption)}
      selectedValues={[currentVehicle?.id]}
      emptyMessage={t('driver.vehicle.noVehicles')}
      placeholder={
        query.data === undefined && (
          <QueryContent
            query={query}
            skeleton={<ListSkeleton rowCount={3} isGrouped={false} />}
            isCompact
          >
            {() => null}
          </QueryContent>
        )
      }
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
