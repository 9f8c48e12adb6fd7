// A vehicle in the assign sheet, with the reason for its rank and the seats that the ride would take.
import type { TFunction } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { formatMinutes } from '../../i18n/formats';
import type { RankedVehicle, Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { CapacityBar } from '../ride/CapacityBar';
import { formatVehicleTitle } from './vehicleTexts';

interface RankedVehicleCardProps {
  ranked: RankedVehicle;
  ride: Ride;
  isBest: boolean;
  isSelected: boolean;
  onSelect: (vehicleId: string) => void;
}

export const RankedVehicleCard = memo(function RankedVehicleCard({
  ranked,
  ride,
  isBest,
  isSelected,
  onSelect,
}: RankedVehicleCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { t } = useTranslation();
  const { vehicle, driver, hasEnoughSeats } = ranked;

  return (
    <Card
      variant={hasEnoughSeats ? 'outlined' : 'filled'}
      isSelected={isSelected}
      isDisabled={!hasEnoughSeats}
      onPress={() => onSelect(vehicle.id)}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText
            variant="bodyStrong"
            color={hasEnoughSeats ? 'text' : 'textSecondary'}
          >
            {formatVehicleTitle(vehicle, driver)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {hasEnoughSeats
              ? describeFit(ranked, ride, t)
              : describeShortage(ranked, t)}
          </AppText>
        </View>
        {isBest && (
          <Pill tone="primary" label={t('dispatch.ranking.bestFit')} />
        )}
        {!hasEnoughSeats && <Ban size={18} color={colors.textSecondary} />}
      </View>
      {hasEnoughSeats && (
        <CapacityBar
          capacity={vehicle.capacity}
          load={vehicle.load}
          addedLoad={vehicle.id === ride.vehicle?.id ? 0 : ride.passengers}
        />
      )}
    </Card>
  );
});

function describeFit(ranked: RankedVehicle, ride: Ride, t: TFunction): string {
  const count = ranked.freeSeatCount - ride.passengers;
  const seatsText =
    count > 0
      ? t('dispatch.ranking.spareSeats', { count })
      : t('dispatch.ranking.noSpareSeats');
  return `${describeReason(ranked, t)} · ${seatsText}`;
}

function describeReason(
  { reason, minutesToPickup }: RankedVehicle,
  t: TFunction,
): string {
  const duration =
    minutesToPickup === null ? null : formatMinutes(minutesToPickup);
  switch (reason) {
    case 'idle':
      return duration
        ? t('dispatch.ranking.away', { duration })
        : t('location.unavailable');
    case 'busy':
      return duration
        ? t('dispatch.ranking.busyWithEstimate', { duration })
        : t('dispatch.ranking.busy');
    case 'off_duty':
      return t('dispatch.offDuty');
    case 'no_driver':
      return t('dispatch.noDriver');
    default:
      return t(`dispatch.ranking.${reason}`);
  }
}

function describeShortage(
  { vehicle, freeSeatCount }: RankedVehicle,
  t: TFunction,
): string {
  if (vehicle.capacity === 0) {
    return t('dispatch.capacity.outOfService');
  }
  return freeSeatCount === 0
    ? t('dispatch.ranking.noFreeSeats')
    : t('dispatch.ranking.tooFewSeats', { count: freeSeatCount });
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
}));
