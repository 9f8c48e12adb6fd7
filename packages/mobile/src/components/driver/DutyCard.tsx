// The duty switch above the driver's vehicle and its free seats.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { countFreeSeats } from '../../helpers/rides';
import type { Vehicle } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Toggle } from '../inputs/Toggle';
import { CapacityBar } from '../ride/CapacityBar';
import { PlateBadge } from '../ride/PlateBadge';

interface DutyCardProps {
  isOnDuty: boolean;
  isSubmitting: boolean;
  subtitle: string;
  vehicle: Vehicle | null;
  onDutyChange: (isOnDuty: boolean) => void;
  onVehiclePress: () => void;
}

export function DutyCard({
  isOnDuty,
  isSubmitting,
  subtitle,
  vehicle,
  onDutyChange,
  onVehiclePress,
}: DutyCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useDesignTokens();

  function describeSeats(described: Vehicle): string {
    const { capacity, load } = described;
    if (load > capacity) {
      return `${load} / ${capacity}`;
    }
    return capacity === 0
      ? t('driver.vehicle.outOfService')
      : t('driver.vehicle.freeSeats', {
          freeSeatCount: countFreeSeats(described),
          capacity,
        });
  }

  return (
    <Card variant="inverse" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.expanding}>
          <AppText variant="title" color="onInverse">
            {t(isOnDuty ? 'driver.duty.on' : 'driver.duty.off')}
          </AppText>
          <AppText variant="secondary" color="onInverseSecondary">
            {subtitle}
          </AppText>
        </View>
        {isSubmitting && <ActivityIndicator color={colors.onInverse} />}
        <Toggle
          label={t('driver.duty.on')}
          value={isOnDuty}
          isDisabled={isSubmitting}
          onChange={onDutyChange}
        />
      </View>
      <AppPressable
        aria-label={
          vehicle
            ? t('driver.vehicle.change', {
                label: vehicle.label,
                plate: vehicle.plate,
                seats: describeSeats(vehicle),
              })
            : t('driver.vehicle.choose')
        }
        disabled={isSubmitting}
        onPress={onVehiclePress}
        style={styles.vehicle}
      >
        <View style={[styles.row, styles.wrapping]}>
          <AppText variant="bodyStrong" color="onInverse" style={styles.label}>
            {vehicle?.label ?? t('driver.vehicle.choose')}
          </AppText>
          {vehicle && <PlateBadge plate={vehicle.plate} />}
          <ChevronDown size={16} color={colors.onInverseSecondary} />
        </View>
        {vehicle && (
          <View style={styles.row}>
            <View style={styles.expanding}>
              <CapacityBar
                capacity={vehicle.capacity}
                load={vehicle.load}
                isOnInverse
              />
            </View>
            <AppText variant="secondary" color="onInverseSecondary">
              {describeSeats(vehicle)}
            </AppText>
          </View>
        )}
      </AppPressable>
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: { paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  expanding: { flex: 1 },
  vehicle: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
}));
