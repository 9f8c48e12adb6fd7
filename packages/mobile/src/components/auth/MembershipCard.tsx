// An event in the picker: its name and dates, and the user's role in it.
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getEventPhase, getEventProgress } from '../../helpers/eventPhase';
import { formatDateRange } from '../../i18n/formats';
import type { Membership } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Pill } from '../common/Pill';
import { PillRow } from '../common/PillRow';
import { ListRow } from '../lists/ListRow';

const PHASE_TONES = {
  current: 'primary',
  upcoming: 'warning',
  past: 'neutral',
} as const;

interface MembershipCardProps {
  membership: Membership;
  now: number;
  onPress: () => void;
}

export function MembershipCard({
  membership: { event, role },
  now,
  onPress,
}: MembershipCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const phase = getEventPhase(event, now);

  return (
    <Card style={styles.card} onPress={onPress}>
      <ListRow
        hasChevron
        leading={
          <IconTile icon={Trophy} tone={PHASE_TONES[phase]} size="medium" />
        }
        title={event.name}
        subtitle={formatDateRange(event.startDate, event.endDate)}
      />
      <PillRow>
        <Pill tone="primary" label={t(`people.roles.${role}`)} />
        {phase === 'current' && (
          <Pill
            tone="success"
            label={t('auth.eventDay', getEventProgress(event, now))}
          />
        )}
      </PillRow>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
}));
