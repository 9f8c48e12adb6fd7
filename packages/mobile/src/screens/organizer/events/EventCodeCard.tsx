// The reusable code with which riders join: shared, replaced or turned off.
import Share from 'lucide-react-native/icons/share';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { TextButton } from '../../../components/common/TextButton';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { FieldError } from '../../../components/inputs/FieldError';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useDependencies } from '../../../context/DependenciesContext';
import { formatInviteCode } from '../../../helpers/inviteCodes';
import { useConfirmedMutation } from '../../../hooks/forms/useConfirmedMutation';
import {
  useChangeEventCode,
  useEventCode,
  type EventCodeAction,
} from '../../../hooks/organizer/useEvents';
import { describeError } from '../../../services/api/errorMessages';
import type { Event } from '../../../services/api/types';
import { createStyles } from '../../../theme/createStyles';
import { QueryContent } from '../../common/QueryContent';

export function EventCodeCard({ event }: { event: Event }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <QueryContent
      query={useEventCode(event.id)}
      isCompact
      skeleton={<Skeleton height={220} />}
    >
      {({ inviteCode, joinUrl }) => (
        <Card style={styles.card}>
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.centered}
          >
            {t('organizer.code.title')}
          </AppText>
          {inviteCode === null || joinUrl === null ? (
            <DisabledCode eventId={event.id} />
          ) : (
            <EnabledCode event={event} code={inviteCode} url={joinUrl} />
          )}
        </Card>
      )}
    </QueryContent>
  );
}

function EnabledCode({
  event,
  code,
  url,
}: {
  event: Event;
  code: string;
  url: string;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { shareSheet } = useDependencies();
  const formattedCode = formatInviteCode(code);
  const message = t('organizer.code.message', {
    eventName: event.name,
    code: formattedCode,
    url,
  });

  return (
    <>
      <AppText
        selectable
        variant="display"
        maxFontSizeMultiplier={1.3}
        style={[styles.centered, styles.code]}
      >
        {formattedCode}
      </AppText>
      <AppText
        variant="secondary"
        color="textSecondary"
        style={styles.centered}
      >
        {t('organizer.code.hint')}
      </AppText>
      <Button
        variant="tinted"
        size="small"
        icon={Share}
        label={t('organizer.code.share')}
        onPress={() => void shareSheet.shareText(message)}
      />
      <View style={styles.actions}>
        <CodeActionButton eventId={event.id} action="rotate" />
        <CodeActionButton eventId={event.id} action="disable" />
      </View>
    </>
  );
}

function DisabledCode({ eventId }: { eventId: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const changeCode = useChangeEventCode(eventId, 'rotate');
  return (
    <>
      <AppText variant="title" style={styles.centered}>
        {t('organizer.code.disabled')}
      </AppText>
      <AppText
        variant="secondary"
        color="textSecondary"
        style={styles.centered}
      >
        {t('organizer.code.disabledHint')}
      </AppText>
      <FieldError message={describeError(changeCode.error)} />
      <Button
        variant="tinted"
        size="small"
        icon={Ticket}
        label={t('organizer.code.enable')}
        isLoading={changeCode.isPending}
        onPress={() => changeCode.mutate()}
      />
    </>
  );
}

function CodeActionButton({
  eventId,
  action,
}: {
  eventId: string;
  action: EventCodeAction;
}): ReactNode {
  const { t } = useTranslation();
  const { askForConfirmation, sheetProps } = useConfirmedMutation(
    useChangeEventCode(eventId, action),
  );

  return (
    <>
      <TextButton
        size="small"
        color={action === 'disable' ? 'danger' : 'primary'}
        label={t(`organizer.code.${action}.label`)}
        onPress={askForConfirmation}
      />
      <ConfirmSheet
        {...sheetProps}
        isDestructive={action === 'disable'}
        icon={Ticket}
        title={t(`organizer.code.${action}.title`)}
        body={t('organizer.code.consequence')}
        confirmLabel={t(`organizer.code.${action}.label`)}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  centered: { textAlign: 'center' },
  code: { letterSpacing: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginBottom: -spacing.sm,
  },
}));
