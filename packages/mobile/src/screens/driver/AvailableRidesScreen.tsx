// The requested rides that fit the free seats of the driver's vehicle.
import Hand from 'lucide-react-native/icons/hand';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { countFreeSeats } from '../../helpers/rides';
import { useDuty } from '../../hooks/driver/useDuty';
import { useDriverVehicle } from '../../hooks/rides/useRides';
import { DriverHomeTab, type RideTabProps } from './DriverHomeTab';
import { OffDutyState } from './OffDutyState';

export function AvailableRidesScreen(props: RideTabProps): ReactNode {
  const { t } = useTranslation();
  const isOnDuty = !!useDuty().data?.startedAt;
  const vehicle = useDriverVehicle();
  const isFull = vehicle !== null && countFreeSeats(vehicle) === 0;
  const textKey = isFull ? 'noSeats' : 'noAvailable';

  return (
    <DriverHomeTab
      {...props}
      emptyState={
        isOnDuty ? (
          <EmptyState
            isCompact
            icon={isFull ? Users : Hand}
            title={t(`driver.lists.${textKey}Title`)}
            body={t(`driver.lists.${textKey}Body`)}
          />
        ) : (
          <OffDutyState flow={props.dutyFlow} />
        )
      }
    />
  );
}
