// The pickup and destination fields of a ride request.
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StopKind } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { FieldError } from '../inputs/FieldError';
import { STOP_ICONS } from './stopIcons';

type SelectedStop = { name: string; kind: StopKind } | null | undefined;

interface StopPairCardProps {
  from: SelectedStop;
  to: SelectedStop;
  onPressFrom: () => void;
  onPressTo: () => void;
  onSwap: () => void;
  error?: string | null;
}

export function StopPairCard({
  from,
  to,
  onPressFrom,
  onPressTo,
  onSwap,
  error,
}: StopPairCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Card style={[styles.card, !!error && styles.invalid]}>
        <View style={styles.fill}>
          <StopField label={t('ride.from')} stop={from} onPress={onPressFrom} />
          <Divider />
          <StopField label={t('ride.to')} stop={to} onPress={onPressTo} />
        </View>
        <IconButton
          icon={ArrowUpDown}
          label={t('ride.swapStops')}
          isDisabled={!from && !to}
          onPress={onSwap}
        />
      </Card>
      <FieldError message={error} />
    </View>
  );
}

interface StopFieldProps {
  label: string;
  stop: SelectedStop;
  onPress: () => void;
}

function StopField({ label, stop, onPress }: StopFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = stop?.name ?? t('ride.chooseStop');
  return (
    <AppPressable
      aria-label={`${label}: ${name}`}
      onPress={onPress}
      style={styles.field}
    >
      <IconTile icon={STOP_ICONS[stop?.kind ?? 'other']} />
      <View style={styles.fill}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong" color={stop ? 'text' : 'primary'}>
          {name}
        </AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
  },
  invalid: { borderColor: colors.danger },
  fill: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
}));
