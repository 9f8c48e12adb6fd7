// The next step of an import: choose a file, upload it again, or confirm its preview.
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { useIsOffline } from '../../hooks/connection/useSocket';
import type {
  ImportControls,
  ImportUpload,
} from '../../hooks/organizer/useFileImport';
import type { ImportKind } from '../../services/api/types';
import { ErrorNotice } from '../common/ErrorNotice';

interface ImportFooterProps {
  kind: ImportKind;
  upload: ImportUpload;
  controls: ImportControls;
  hasFailed: boolean;
  onConfirm: () => void;
}

export function ImportFooter({
  kind,
  upload,
  controls,
  hasFailed,
  onConfirm,
}: ImportFooterProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const error = hasFailed ? null : controls.error;

  function buildAction(): ButtonProps {
    if (upload.retryUpload) {
      return { label: t('common.retry'), onPress: upload.retryUpload };
    }
    if (hasFailed || upload.fileName === undefined) {
      return {
        icon: FileUp,
        label: t('imports.chooseFile'),
        onPress: upload.pickFile,
      };
    }
    const preview = controls.fileImport?.preview;
    const count = preview ? preview.newCount + preview.updatedCount : 0;
    return {
      label: count
        ? t(`imports.confirm.${kind}`, { count })
        : t('imports.confirm.none'),
      isDisabled: count === 0,
      isLoading: controls.isReading || controls.isApplying,
      onPress: onConfirm,
    };
  }

  return (
    <>
      <ErrorNotice error={error} />
      {error === null && isOffline && (
        <Notice tone="warning" message={t('imports.needsConnection')} />
      )}
      <Button {...buildAction()} />
    </>
  );
}
