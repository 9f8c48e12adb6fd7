// The screen on which a code is typed and redeemed; No access and Join event supply its texts.
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TextField } from '../../components/inputs/TextField';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useActiveEvent } from '../../context/ActiveEventContext';
import { useInviteLink } from '../../context/InviteLinkContext';
import {
  formatInviteCode,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '../../helpers/inviteCodes';
import { useRedeemInvite } from '../../hooks/account/useAccount';
import { formatName } from '../../i18n/formats';
import { describeError } from '../../services/api/errorMessages';
import { NetworkError } from '../../services/api/errors';
import { createStyles } from '../../theme/createStyles';

interface InviteCodeFormProps {
  header: ReactNode;
  icon: LucideIcon;
  title: string;
  body: string;
  onJoined: () => void;
}

export function InviteCodeForm({
  header,
  icon,
  title,
  body,
  onJoined,
}: InviteCodeFormProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { user } = useActiveEvent().account;
  const { linkedCode, clearLinkedCode } = useInviteLink();
  const scrollRef = useRef<ScrollView>(null);
  const redeemInvite = useRedeemInvite();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { code: '' },
  });

  useEffect(() => {
    if (linkedCode !== null) {
      reset({ code: linkedCode });
      clearLinkedCode();
    }
  }, [linkedCode, clearLinkedCode, reset]);

  // On a small phone, or above the keyboard, the field's error starts below the visible area.
  const codeError = formState.errors.code;
  useEffect(() => {
    if (codeError) {
      scrollRef.current?.scrollToEnd();
    }
  }, [codeError]);

  const submitCode = handleSubmit(({ code }) =>
    redeemInvite.mutate(code, {
      onSuccess: onJoined,
      onError: error => setError('code', { message: describeError(error) }),
    }),
  );

  const footer = (
    <>
      <Button
        label={t(
          redeemInvite.error instanceof NetworkError
            ? 'common.retry'
            : 'auth.join',
        )}
        isLoading={redeemInvite.isPending}
        onPress={() => void submitCode()}
      />
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {t('auth.signedInAs', {
          account: user.email ?? formatName(user.displayName),
        })}
      </AppText>
    </>
  );

  return (
    <Screen scrollRef={scrollRef} isScrollable header={header} footer={footer}>
      <View>
        <EmptyState icon={icon} title={title} body={body} />
      </View>
      <SectionHeading title={t('auth.inviteCode')} />
      <Controller
        control={control}
        name="code"
        rules={{
          validate: code =>
            code.length === INVITE_CODE_LENGTH || t('auth.codeIncomplete'),
        }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            isLabelHidden
            label={t('auth.inviteCode')}
            value={formatInviteCode(field.value)}
            error={fieldState.error?.message}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            inputStyle={styles.code}
            onChangeText={text => field.onChange(normalizeInviteCode(text))}
            onSubmitEditing={() => void submitCode()}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ fonts }) => ({
  code: {
    minHeight: 44,
    fontFamily: fonts.semibold,
    fontSize: 26,
    letterSpacing: 5,
    textAlign: 'center',
  },
  footnote: { textAlign: 'center' },
}));
