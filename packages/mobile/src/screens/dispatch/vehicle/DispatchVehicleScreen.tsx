// A vehicle as dispatchers see it: its load, driver, capacity and rides.
import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { VehicleLoad } from '../../../components/dispatch/VehicleLoad';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PlateBadge } from '../../../components/ride/PlateBadge';
import { getVehicleDriver } from '../../../helpers/dispatch/boardLists';
import { useVehicles } from '../../../hooks/event/useVehicles';
import { usePullToRefresh } from '../../../hooks/ui/usePullToRefresh';
import type { ScreenProps } from '../../../navigation/types';
import type { Vehicle } from '../../../services/api/types';
import { createStyles } from '../../../theme/createStyles';
import { QueryContent } from '../../common/QueryContent';
import { CapacitySection } from './CapacitySection';
import { DriverSection } from './DriverSection';
import { useVehicleStatusText } from './useVehicleStatusText';
import { VehicleRides } from './VehicleRides';

export function DispatchVehicleScreen({
  navigation,
  route,
}: ScreenProps<'DispatchVehicle'>): ReactNode {
  const { t } = useTranslation();
  const vehiclesQuery = useVehicles();
  const refresh = usePullToRefresh(vehiclesQuery.refetch);
  const vehicle = vehiclesQuery.data?.find(
    ({ id }) => id === route.params.vehicleId,
  );

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={vehicle?.label}
          onBack={() => navigation.goBack()}
        />
      }
      {...refresh}
    >
      <QueryContent query={vehiclesQuery}>
        {() =>
          vehicle ? (
            <VehicleSections vehicle={vehicle} />
          ) : (
            <EmptyState
              icon={BusFront}
              tone="neutral"
              title={t('dispatch.vehicle.removedTitle')}
              body={t('dispatch.vehicle.removedBody')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function VehicleSections({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const styles = useStyles();
  const statusText = useVehicleStatusText(vehicle);
  const driver = getVehicleDriver(vehicle);
  return (
    <>
      <Card>
        <VehicleLoad
          vehicle={vehicle}
          heading={
            <View style={styles.plate}>
              <PlateBadge plate={vehicle.plate} />
            </View>
          }
          statusText={statusText}
        />
      </Card>
      {driver && (
        <DriverSection
          key={driver.membershipId}
          driver={driver}
          isOnDuty={vehicle.dutyDriver !== null}
        />
      )}
      <CapacitySection vehicle={vehicle} />
      <VehicleRides vehicleId={vehicle.id} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  plate: { paddingBottom: spacing.sm },
}));
