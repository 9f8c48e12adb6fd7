// Names the driver of an assignment. Drivers on duty come first.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useDrivers } from '../../../hooks/dispatch/useDrivers';
import { formatName } from '../../../i18n/formats';
import type { Person } from '../../../services/api/types';
import { QueryContent } from '../../common/QueryContent';

interface DriverPickerSheetProps {
  selectedDriver: Person | null;
  /** Null leaves the choice to the selected vehicle. */
  onSelect: (driver: Person | null) => void;
  onClose: () => void;
}

export function DriverPickerSheet({
  selectedDriver,
  onSelect,
  onClose,
}: DriverPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const driversQuery = useDrivers();
  const drivers = driversQuery.data ?? [];
  const driverOptions = [
    ...drivers.filter(driver => driver.dutyVehicle !== null),
    ...drivers.filter(driver => driver.dutyVehicle === null),
  ].map(({ membershipId, name, dutyVehicle }) => ({
    value: membershipId,
    label: formatName(name),
    subtitle: dutyVehicle
      ? `${t('dispatch.onDuty')} · ${dutyVehicle.label}`
      : t('dispatch.offDuty'),
  }));

  return (
    <OptionSheet<string | null>
      isVisible
      title={t('dispatch.assign.chooseDriver')}
      options={
        drivers.length === 0
          ? []
          : [
              { value: null, label: t('dispatch.assign.vehicleDriver') },
              ...driverOptions,
            ]
      }
      selectedValues={[selectedDriver?.membershipId]}
      emptyMessage={t('dispatch.assign.noDrivers')}
      placeholder={
        driversQuery.data === undefined && (
          <QueryContent
            query={driversQuery}
            skeleton={<ListSkeleton isGrouped={false} />}
            isCompact
          >
            {() => null}
          </QueryContent>
        )
      }
      onSelect={membershipId =>
        onSelect(
          drivers.find(driver => driver.membershipId === membershipId) ?? null,
        )
      }
      onClose={onClose}
    />
  );
}
