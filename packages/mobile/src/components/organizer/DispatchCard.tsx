// The way from the organizer's menu to the dispatch board, with the board's main figures.
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDesignTokens } from '../../context/AppearanceContext';
import type { EventSummary } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { Card } from '../common/Card';
import { ListRow } from '../lists/ListRow';

interface DispatchCardProps {
  summary: EventSummary | undefined;
  onPress: () => void;
}

export function DispatchCard({
  summary,
  onPress,
}: DispatchCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { t } = useTranslation();
  const figures = summary && [
    t('organizer.menu.pendingRides', { rideCount: summary.pendingRideCount }),
    t('organizer.menu.vehiclesOnDuty', { count: summary.onDutyVehicleCount }),
  ];

  return (
    <Card variant="inverse" style={styles.card} onPress={onPress}>
      <ListRow
        isOnInverse
        hasChevron
        leading={<Radar size={26} color={colors.onInverse} />}
        title={t('organizer.menu.dispatch')}
        subtitle={figures?.join(' · ')}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    minHeight: 72,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
}));
