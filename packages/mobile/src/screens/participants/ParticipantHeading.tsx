// A participant's photo, name, role and status, and their deletion request.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Pill } from '../../components/common/Pill';
import { PillRow } from '../../components/common/PillRow';
import { Notice } from '../../components/feedback/Notice';
import { RolePill } from '../../components/organizer/RolePill';
import { getEventDate } from '../../helpers/eventTime';
import { usePhotoSource } from '../../hooks/account/usePhotos';
import { useEventClock } from '../../hooks/useEventClock';
import { formatLocalizedDate, formatName } from '../../i18n/formats';
import type { ParticipantDetail } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { STATUS_TONES } from './statusTones';

export function ParticipantHeading({
  participant: { name, role, status, user },
}: {
  participant: ParticipantDetail;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { timezone } = useEventClock();
  const photoSource = usePhotoSource(user?.photoId ?? null);

  function formatFullDate(instant: string): string {
    return formatLocalizedDate(getEventDate(instant, timezone), 'full');
  }

  return (
    <>
      <View style={styles.heading}>
        <Avatar name={formatName(name)} source={photoSource} size={64} />
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {formatName(name)}
          </AppText>
          <PillRow>
            <RolePill role={role} />
            <Pill
              tone={STATUS_TONES[status]}
              label={t(`participants.statuses.${status}`)}
            />
          </PillRow>
        </View>
      </View>
      {!!user?.deletionRequestedAt && !!user.deletionDueAt && (
        <Notice
          tone="warning"
          title={t('participants.detail.deletionTitle', {
            date: formatFullDate(user.deletionRequestedAt),
          })}
          message={t('participants.detail.deletionBody', {
            date: formatFullDate(user.deletionDueAt),
          })}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.sm },
}));
