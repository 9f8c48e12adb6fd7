// A vehicle's capacity override, and its out-of-service switch.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionHeading } from '../../../components/lists/SectionHeading';
import { useIsOffline } from '../../../hooks/connection/useSocket';
import { useSetCapacityOverride } from '../../../hooks/dispatch/useVehicleDispatch';
import type { Vehicle } from '../../../services/api/types';
import { ErrorNotice } from '../../common/ErrorNotice';
import { OfflineNotice } from '../OfflineNotice';
import { CapacitySheet } from './CapacitySheet';

export function CapacitySection({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mutation = useSetCapacityOverride(vehicle.id);
  const [isEditing, setIsEditing] = useState(false);
  const override = mutation.isPending
    ? mutation.variables
    : vehicle.capacityOverride;

  return (
    <>
      <SectionHeading title={t('dispatch.vehicle.availability')} />
      <RowGroup>
        <ListRow
          title={t('dispatch.capacity.title')}
          value={t('dispatch.capacity.seatCount', { count: vehicle.capacity })}
          onPress={() => setIsEditing(true)}
        />
        <SwitchRow
          title={t('dispatch.capacity.outOfService')}
          subtitle={t('dispatch.capacity.outOfServiceHint')}
          value={override === 0}
          isDisabled={isOffline || mutation.isPending}
          onChange={isOutOfService =>
            mutation.mutate(isOutOfService ? 0 : null)
          }
        />
      </RowGroup>
      <OfflineNotice />
      <ErrorNotice error={mutation.error} />
      {isEditing && (
        <CapacitySheet vehicle={vehicle} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
