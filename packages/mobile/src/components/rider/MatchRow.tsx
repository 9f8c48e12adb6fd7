// A match on the rider's schedule.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListRow } from '../lists/ListRow';

// In a narrower window, relative to the font scale, a time column breaks the title's words.
const MIN_TIME_COLUMN_WINDOW_WIDTH = 280;

interface MatchRowProps {
  title: string;
  venueName: string;
  timeText: string;
  /** Omit while no ride can be requested. */
  onRequestRide?: () => void;
}

export function MatchRow({
  title,
  venueName,
  timeText,
  onRequestRide,
}: MatchRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasTimeColumn = width / fontScale >= MIN_TIME_COLUMN_WINDOW_WIDTH;

  return (
    <ListRow
      title={title}
      subtitle={hasTimeColumn ? venueName : `${timeText} · ${venueName}`}
      leading={
        hasTimeColumn && (
          <AppText variant="bodyStrong" style={styles.time}>
            {timeText}
          </AppText>
        )
      }
      trailing={
        onRequestRide && (
          <Button
            label={t('rider.matches.ride')}
            accessibilityLabel={t('rider.matches.rideTo', { title })}
            variant="tinted"
            size="small"
            onPress={onRequestRide}
            style={styles.button}
          />
        )
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  time: { fontVariant: ['tabular-nums'] },
  button: { paddingHorizontal: spacing.md },
}));
