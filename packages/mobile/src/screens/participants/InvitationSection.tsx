// A pending participant's personal code: shown, shared, resent, revoked or newly issued.
import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { useMembership } from '../../context/ActiveEventContext';
import { useShowBanner } from '../../context/BannerContext';
import { useDependencies } from '../../context/DependenciesContext';
import { formatInviteCode } from '../../helpers/inviteCodes';
import { useParticipantAction } from '../../hooks/organizer/useParticipants';
import type { ParticipantDetail } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { ErrorNotice } from '../common/ErrorNotice';
import { RevokeCodeButton } from './RevokeCodeButton';

export function InvitationSection({
  participant: { id, email, invitation, locale, status },
}: {
  participant: ParticipantDetail;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { shareSheet } = useDependencies();
  const { event } = useMembership();
  const showBanner = useShowBanner();
  const sending = useParticipantAction(
    id,
    invitation ? 'resend-invitation' : 'issue-invitation',
  );

  function handleSend(): void {
    sending.mutate(undefined, {
      onSuccess: () => {
        if (email !== null) {
          showBanner({
            icon: Send,
            tone: 'success',
            title: t('participants.invitation.resent'),
            body: email,
          });
        }
      },
    });
  }

  if (invitation === null) {
    return (
      <Card style={styles.card}>
        <EmptyState
          isCompact
          icon={KeyRound}
          tone="warning"
          title={t('participants.invitation.missingTitle')}
          body={t('participants.invitation.missingBody')}
        />
        <ErrorNotice error={sending.error} />
        <Button
          label={t('participants.invitation.issue')}
          isLoading={sending.isPending}
          onPress={handleSend}
        />
      </Card>
    );
  }

  const code = formatInviteCode(invitation.code);
  const shareText = t('participants.invitation.shareText', {
    lng: locale,
    eventName: event.name,
    code,
    url: invitation.url,
  });

  return (
    <Card style={styles.card}>
      {status === 'undeliverable' && (
        <Notice
          tone="danger"
          title={t('participants.invitation.undeliverableTitle')}
          message={t('participants.invitation.undeliverableBody', { email })}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="secondaryMedium" color="textSecondary">
          {t('participants.invitation.code')}
        </AppText>
        <AppText selectable variant="display" style={styles.code}>
          {code}
        </AppText>
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>
          {t('participants.invitation.codeHint')}
        </AppText>
      </View>
      <ErrorNotice error={sending.error} />
      <Button
        icon={Share}
        label={t('participants.invitation.share')}
        onPress={() => void shareSheet.shareText(shareText)}
      />
      <View style={styles.actions}>
        {email !== null && (
          <View style={styles.action}>
            <Button
              variant="neutral"
              size="small"
              label={
                status === 'not_mailed'
                  ? t('participants.invitation.send')
                  : t('participants.invitation.resend')
              }
              isLoading={sending.isPending}
              onPress={handleSend}
            />
          </View>
        )}
        <View style={styles.action}>
          <RevokeCodeButton participantId={id} code={code} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  texts: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  code: { letterSpacing: 3, textAlign: 'center' },
  hint: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
