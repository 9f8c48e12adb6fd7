// A match on the rider's schedule.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';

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

  return (
    <ListRow
      title={title}
      subtitle={venueName}
      leading={
        <AppText variant="bodyStrong" style={styles.time}>
          {timeText}
        </AppText>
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
