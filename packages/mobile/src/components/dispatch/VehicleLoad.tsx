// A vehicle's load as a figure and a bar, with its capacity override if it has one.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Vehicle } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import type { Tone } from '../../theme/tones';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';
import { CapacityBar } from '../ride/CapacityBar';
import { describeCapacityOverride } from './vehicleTexts';

interface VehicleLoadProps {
  vehicle: Vehicle;
  heading: ReactNode;
  statusText: string;
}

export function VehicleLoad({
  vehicle,
  heading,
  statusText,
}: VehicleLoadProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { load, capacity } = vehicle;
  const loadText = `${load} / ${capacity}`;
  const overrideText = describeCapacityOverride(vehicle);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.texts}>
          {heading}
          <AppText variant="secondary" color="textSecondary">
            {statusText}
          </AppText>
          {overrideText !== null && (
            <AppText variant="secondary" color="textSecondary">
              {overrideText}
            </AppText>
          )}
        </View>
        <Pill
          tone={getLoadTone(vehicle)}
          label={
            load > capacity
              ? t('dispatch.capacity.over', { loadText })
              : loadText
          }
        />
      </View>
      <CapacityBar capacity={capacity} load={load} />
    </View>
  );
}

function getLoadTone({ load, capacity, dutyDriver }: Vehicle): Tone {
  if (load > 0) {
    return load > capacity ? 'danger' : 'primary';
  }
  return capacity > 0 && dutyDriver !== null ? 'success' : 'neutral';
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
}));
