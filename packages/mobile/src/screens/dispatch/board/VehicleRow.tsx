// A vehicle in a list, which opens its screen. It follows the pings of its own vehicle only.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { AppPressable } from '../../../components/common/AppPressable';
import { AppText } from '../../../components/common/AppText';
import { VehicleLoad } from '../../../components/dispatch/VehicleLoad';
import { formatVehicleTitle } from '../../../components/dispatch/vehicleTexts';
import { getVehicleDriver } from '../../../helpers/dispatch/boardLists';
import type { Vehicle } from '../../../services/api/types';
import { createStyles } from '../../../theme/createStyles';
import { useVehicleStatusText } from '../vehicle/useVehicleStatusText';

interface VehicleRowProps {
  vehicle: Vehicle;
  onOpen?: () => void;
}

export const VehicleRow = memo(function VehicleRow({
  vehicle,
  onOpen,
}: VehicleRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const statusText = useVehicleStatusText(vehicle);

  function handlePress(): void {
    onOpen?.();
    navigation.navigate('DispatchVehicle', { vehicleId: vehicle.id });
  }

  return (
    <AppPressable onPress={handlePress} style={styles.row}>
      <VehicleLoad
        vehicle={vehicle}
        heading={
          <AppText variant="bodyStrong">
            {formatVehicleTitle(vehicle, getVehicleDriver(vehicle))}
          </AppText>
        }
        statusText={`${vehicle.plate} · ${statusText}`}
      />
    </AppPressable>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md },
}));
