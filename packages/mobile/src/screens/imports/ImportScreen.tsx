// Imports participants, vehicles, stops or matches from a file.
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import {
  useFileImport,
  useImportUpload,
} from '../../hooks/organizer/useFileImport';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../services/api/errorMessages';
import { FileCard } from './FileCard';
import { ImportFooter } from './ImportFooter';
import { ImportGuide } from './ImportGuide';
import { ImportPreviewContent } from './ImportPreviewContent';
import { ImportResult } from './ImportResult';
import { describeRefusal } from './importTexts';

export function ImportScreen({
  navigation,
  route,
}: ScreenProps<'Import'>): ReactNode {
  const { kind } = route.params;
  const { t } = useTranslation();
  const upload = useImportUpload(kind);
  const controls = useFileImport(kind, upload.importId);
  const [sendsInvitations, setSendsInvitations] = useState(false);
  const { preview, refusal, result } = controls.fileImport ?? {};
  const failure = controls.isExpired
    ? t('imports.expired')
    : (describeError(upload.error) ?? describeRefusal(refusal));
  useScreenReaderMessage(failure);

  const header = (
    <ScreenHeader
      title={t(`imports.titles.${kind}`)}
      onClose={() => navigation.goBack()}
    />
  );

  if (result) {
    return (
      <ImportResult
        header={header}
        result={result}
        hasSentInvitations={sendsInvitations}
        onDone={() => navigation.goBack()}
      />
    );
  }

  function renderContent(): ReactNode {
    if (failure !== null) {
      return (
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t('imports.failureTitle')}
          body={failure}
        />
      );
    }
    if (upload.fileName === undefined) {
      return <ImportGuide kind={kind} />;
    }
    if (!preview) {
      return <ListSkeleton rowCount={4} isGrouped />;
    }
    return (
      <ImportPreviewContent
        kind={kind}
        preview={preview}
        isBusy={controls.isReading || controls.isApplying}
        sendsInvitations={sendsInvitations}
        onSendsInvitationsChange={setSendsInvitations}
        onAnswer={controls.answerQuestion}
      />
    );
  }

  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <ImportFooter
          kind={kind}
          upload={upload}
          controls={controls}
          hasFailed={failure !== null}
          onConfirm={() => controls.confirmImport(sendsInvitations)}
        />
      }
    >
      {upload.fileName !== undefined && (
        <FileCard
          name={upload.fileName}
          progress={upload.progress}
          preview={preview}
          hasFailed={failure !== null}
          isLocked={controls.isApplying}
          onChange={upload.pickFile}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
