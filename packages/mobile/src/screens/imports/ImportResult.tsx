// What an import did.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import type { ImportCounts } from '../../services/api/types';
import { ImportMetrics } from './ImportMetrics';

interface ImportResultProps {
  header: ReactNode;
  result: ImportCounts;
  hasSentInvitations: boolean;
  onDone: () => void;
}

export function ImportResult({
  header,
  result,
  hasSentInvitations,
  onDone,
}: ImportResultProps): ReactNode {
  const { t } = useTranslation();
  const { invitationCount, newGroupCount, problemCount } = result;
  useScreenReaderMessage(t('imports.result.title'));

  return (
    <Screen
      isScrollable
      header={header}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('imports.result.title')}
        body={t(
          problemCount > 0
            ? 'imports.result.partial'
            : 'imports.result.complete',
        )}
      />
      <ImportMetrics counts={result} />
      {newGroupCount > 0 && (
        <Notice
          tone="neutral"
          icon={Shield}
          message={t('imports.newGroups', { count: newGroupCount })}
        />
      )}
      {invitationCount > 0 && (
        <Notice
          tone="neutral"
          icon={Mail}
          message={
            hasSentInvitations
              ? t('imports.result.invitations', { count: invitationCount })
              : t('imports.result.noInvitations')
          }
        />
      )}
    </Screen>
  );
}
