// What confirming an import will do, and the questions that its file raises.
import Clock from 'lucide-react-native/icons/clock';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type {
  ImportAnswerInput,
  ImportKind,
  ImportPreview,
} from '../../services/api/types';
import { countRows, ImportMetrics } from './ImportMetrics';
import { PreviewSection } from './PreviewSection';
import { QuestionField } from './QuestionField';

const SECTIONS = ['problem', 'updated', 'new'] as const;

interface ImportPreviewContentProps {
  kind: ImportKind;
  preview: ImportPreview;
  isBusy: boolean;
  sendsInvitations: boolean;
  onSendsInvitationsChange: (sendsInvitations: boolean) => void;
  onAnswer: (answer: ImportAnswerInput) => void;
}

export function ImportPreviewContent({
  kind,
  preview,
  isBusy,
  sendsInvitations,
  onSendsInvitationsChange,
  onAnswer,
}: ImportPreviewContentProps): ReactNode {
  const { t } = useTranslation();
  const {
    ignoredHeaders,
    invitationCount,
    newGroupCount,
    newGroupNames,
    timezone,
  } = preview;
  const groupEllipsis = newGroupCount > newGroupNames.length ? ', …' : '';

  return (
    <>
      {countRows(preview) > 0 ? (
        <ImportMetrics counts={preview} />
      ) : (
        <Notice message={t('imports.answerFirst')} />
      )}
      {preview.questions.map(question => (
        <QuestionField
          key={question.id}
          kind={kind}
          question={question}
          isDisabled={isBusy}
          onAnswer={value => onAnswer({ questionId: question.id, value })}
        />
      ))}
      {timezone !== null && (
        <Notice icon={Clock} message={t('imports.timezone', { timezone })} />
      )}
      {ignoredHeaders.length > 0 && (
        <Notice
          tone="neutral"
          message={t('imports.ignoredColumns', {
            count: ignoredHeaders.length,
            headers: ignoredHeaders.join(', '),
          })}
        />
      )}
      {invitationCount > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('imports.sendInvitations')}
            subtitle={t('imports.inviteeCount', { count: invitationCount })}
            value={sendsInvitations}
            isDisabled={isBusy}
            onChange={onSendsInvitationsChange}
          />
        </RowGroup>
      )}
      {SECTIONS.map(section => (
        <PreviewSection
          key={section}
          kind={kind}
          section={section}
          preview={preview}
        />
      ))}
      {newGroupCount > 0 && (
        <Notice
          icon={Shield}
          title={t('imports.newGroups', { count: newGroupCount })}
          message={newGroupNames.join(', ') + groupEllipsis}
        />
      )}
    </>
  );
}
