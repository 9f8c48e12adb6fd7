// The chosen file, with the progress of its upload or the number of its rows.
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '../../components/common/TextButton';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useScreenReaderMessage } from '../../hooks/ui/useScreenReaderMessage';
import type { ImportPreview } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { countRows } from './ImportMetrics';

interface FileCardProps {
  name: string;
  progress: number | null;
  preview: ImportPreview | null | undefined;
  hasFailed: boolean;
  isLocked: boolean;
  onChange: () => void;
}

export function FileCard({
  name,
  progress,
  preview,
  hasFailed,
  isLocked,
  onChange,
}: FileCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  function describeStatus(): string {
    if (hasFailed) {
      return '';
    }
    if (!preview) {
      return t(progress === null ? 'imports.reading' : 'imports.uploading');
    }
    const count = countRows(preview);
    return count ? t('imports.rowCount', { count }) : t('imports.needsAnswer');
  }

  const status = describeStatus();
  useScreenReaderMessage(status);

  return (
    <RowGroup>
      <ListRow
        icon={FileSpreadsheet}
        title={name}
        subtitle={status}
        trailing={
          <TextButton
            label={t('imports.change')}
            accessibilityLabel={t('imports.changeFile')}
            isDisabled={isLocked || progress !== null}
            onPress={onChange}
          />
        }
      >
        {progress !== null && (
          <View style={styles.progress}>
            <ProgressBar progress={progress} label={status} />
          </View>
        )}
      </ListRow>
    </RowGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { marginTop: spacing.sm },
}));
