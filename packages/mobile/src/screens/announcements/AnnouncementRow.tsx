// One announcement in full, with its audience and its expiry.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Pill } from '../../components/common/Pill';
import { TextButton } from '../../components/common/TextButton';
import { formatEventTime, getEventDate } from '../../helpers/eventTime';
import { useEventClock } from '../../hooks/useEventClock';
import { formatLocalizedDate } from '../../i18n/formats';
import type { Announcement } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';

interface AnnouncementRowProps {
  announcement: Announcement;
  /** Omit for a member who cannot withdraw it. */
  onWithdraw?: (announcement: Announcement) => void;
}

export function AnnouncementRow({
  announcement,
  onWithdraw,
}: AnnouncementRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { timezone, today } = useEventClock();
  const { body, createdAt, expiresAt, groupName, role } = announcement;
  const expiryDate = getEventDate(expiresAt, timezone);
  const expiryTime = formatEventTime(expiresAt, timezone);

  return (
    <View style={styles.announcement}>
      <View style={styles.line}>
        <View style={styles.lineStart}>
          <Pill
            tone="primary"
            label={
              groupName ?? t(`announcements.audiences.${role ?? 'everyone'}`)
            }
          />
        </View>
        <AppText variant="secondary" color="textSecondary">
          {formatEventTime(createdAt, timezone)}
        </AppText>
      </View>
      <AppText selectable>{body}</AppText>
      <View style={styles.line}>
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.lineStart}
        >
          {t('announcements.shownUntil', {
            time:
              expiryDate === today
                ? expiryTime
                : `${formatLocalizedDate(expiryDate, 'dayMonth')}, ${expiryTime}`,
          })}
        </AppText>
        {onWithdraw && (
          <TextButton
            size="small"
            color="danger"
            label={t('announcements.withdraw')}
            style={styles.action}
            onPress={() => onWithdraw(announcement)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  announcement: { gap: spacing.sm, paddingVertical: spacing.lg },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  lineStart: { flexShrink: 1 },
  // The touch target extends into the padding, so that the row stays compact.
  action: { marginVertical: -spacing.md },
}));
