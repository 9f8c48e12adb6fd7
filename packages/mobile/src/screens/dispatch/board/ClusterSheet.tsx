// Lists the vehicles that share a spot on the map.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from '../../../components/common/Divider';
import { ModalSheet } from '../../../components/sheets/ModalSheet';
import { useVehicles } from '../../../hooks/event/useVehicles';
import { VehicleRow } from './VehicleRow';

interface ClusterSheetProps {
  vehicleIds: ReadonlySet<string>;
  onClose: () => void;
}

export function ClusterSheet({
  vehicleIds,
  onClose,
}: ClusterSheetProps): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles().data?.filter(({ id }) => vehicleIds.has(id));
  return (
    <ModalSheet
      isVisible
      isScrollable={false}
      title={t('dispatch.vehicleCount', { count: vehicleIds.size })}
      subtitle={t('dispatch.sharedSpot')}
      onClose={onClose}
    >
      <FlatList
        data={vehicles}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <VehicleRow vehicle={item} onOpen={onClose} />
        )}
      />
    </ModalSheet>
  );
}
