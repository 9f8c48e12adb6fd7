// Offers the exports, with the progress or failure of the chosen one. Closing it cancels the download.
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/feedback/Notice';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { ListRow } from '../../components/lists/ListRow';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { useExport } from '../../hooks/organizer/useExport';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import { describeError } from '../../services/api/errorMessages';

const EXPORT_OPTIONS = [
  { kind: 'rides', icon: Route },
  { kind: 'participants', icon: Users },
] as const;

export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutation, progress, status } = useExport();
  const statusText = t(`report.exports.${status}`);
  useScreenReaderMessage(mutation.isPending ? statusText : null);

  return (
    <ModalSheet
      isVisible
      title={t('report.exports.title')}
      subtitle={t('report.exports.subtitle')}
      onClose={onClose}
      footer={
        <Button
          variant="neutral"
          label={t(mutation.isPending ? 'common.cancel' : 'common.close')}
          onPress={onClose}
        />
      }
    >
      {mutation.isError && (
        <Notice
          tone="danger"
          title={t('report.exports.failed')}
          message={describeError(mutation.error)}
        />
      )}
      {mutation.isPending ? (
        <Card>
          <View>
            <AppText variant="bodyStrong">
              {t(`report.exports.${mutation.variables}.title`)}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {statusText}
            </AppText>
          </View>
          <ProgressBar progress={progress} label={statusText} />
        </Card>
      ) : (
        <View>
          {EXPORT_OPTIONS.map(({ kind, icon }) => (
            <ListRow
              key={kind}
              icon={icon}
              title={t(`report.exports.${kind}.title`)}
              subtitle={t(`report.exports.${kind}.description`)}
              onPress={() => mutation.mutate(kind)}
            />
          ))}
        </View>
      )}
    </ModalSheet>
  );
}
