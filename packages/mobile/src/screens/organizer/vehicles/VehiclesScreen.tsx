// The event's vehicles.
import Bus from 'lucide-react-native/icons/bus-front';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListRow } from '../../../components/lists/ListRow';
import { PlateBadge } from '../../../components/ride/PlateBadge';
import { useVehicles } from '../../../hooks/event/useVehicles';
import { formatName } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/types';
import type { Vehicle } from '../../../services/api/types';
import { ImportButton, useImportAction } from '../../imports/ImportButton';
import { SearchableListScreen } from '../SearchableListScreen';

export function VehiclesScreen({
  navigation,
}: ScreenProps<'Vehicles'>): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const importAction = useImportAction('vehicles');
  const addAction = {
    icon: Plus,
    label: t('organizer.vehicles.add'),
    onPress: () => navigation.navigate('VehicleForm'),
  };

  function describeVehicle({ seats, defaultDriver }: Vehicle): string {
    const seatsText = t('organizer.vehicles.seatCount', { count: seats });
    return defaultDriver
      ? `${seatsText} · ${formatName(defaultDriver.name)}`
      : seatsText;
  }

  return (
    <SearchableListScreen
      title={t('organizer.vehicles.title')}
      headerTrailing={<ImportButton kind="vehicles" />}
      query={vehicles}
      getKey={vehicle => vehicle.id}
      getSearchText={({ label, plate, defaultDriver }) =>
        `${label} ${plate} ${defaultDriver?.name ?? ''}`
      }
      renderRow={vehicle => (
        <ListRow
          title={vehicle.label}
          subtitle={describeVehicle(vehicle)}
          trailing={<PlateBadge plate={vehicle.plate} />}
          hasChevron={false}
          onPress={() =>
            navigation.navigate('VehicleForm', { vehicleId: vehicle.id })
          }
        />
      )}
      emptyState={
        <EmptyState
          icon={Bus}
          title={t('organizer.vehicles.emptyTitle')}
          body={t('organizer.vehicles.emptyBody')}
          action={addAction}
          secondaryAction={importAction}
        />
      }
      footer={<Button {...addAction} />}
    />
  );
}
