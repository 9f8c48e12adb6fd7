// The frame of a form: scrolling fields, a pinned submit button, and a question before input is lost.
import { useNavigation } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen, type ScrollHandle } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Notice } from '../../components/feedback/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useIsOffline } from '../../hooks/connection/useSocket';
import type { DiscardGuard } from '../../hooks/forms/useDiscardGuard';

interface FormScreenProps {
  title: string;
  guard: DiscardGuard;
  /** Defaults to "Save". */
  submitLabel?: string;
  isSubmitting: boolean;
  /** A refusal that belongs to no single field. */
  error: string | null;
  onSubmit: () => unknown;
  /** Lets a form bring a refused field into view. */
  scrollRef?: Ref<ScrollHandle>;
  children: ReactNode;
}

export function FormScreen({
  title,
  guard,
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
  scrollRef,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      header={
        <ScreenHeader title={title} onClose={() => navigation.goBack()} />
      }
      footer={
        <>
          {error !== null && <Notice tone="danger" message={error} />}
          {error === null && isOffline && (
            <Notice tone="warning" message={t('forms.needsConnection')} />
          )}
          <Button
            label={submitLabel ?? t('forms.save')}
            isLoading={isSubmitting}
            onPress={() => void onSubmit()}
          />
        </>
      }
    >
      {children}
      <ConfirmSheet
        isVisible={guard.isConfirming}
        isDestructive
        icon={PencilOff}
        title={t('forms.discardTitle')}
        body={t('forms.discardBody')}
        confirmLabel={t('forms.discard')}
        cancelLabel={t('forms.keepEditing')}
        onConfirm={guard.confirmDiscard}
        onCancel={guard.cancelDiscard}
      />
    </Screen>
  );
}
