// The photo of a form: its preview, the buttons that change it, upload progress and refusals.
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { PhotoFrame } from '../../components/common/PhotoFrame';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { FieldError } from '../../components/inputs/FieldError';
import type { PhotoDraft } from '../../hooks/account/usePhotos';
import { describeError } from '../../services/api/errorMessages';
import { createStyles } from '../../theme/createStyles';

interface PhotoFieldProps {
  label: string;
  hint?: string;
  photo: PhotoDraft;
  /** Replaces the square thumbnail, for example with an avatar. */
  preview?: ReactNode;
}

export const PHOTO_PREVIEW_SIZE = 72;

export function PhotoField({
  label,
  hint,
  photo,
  preview,
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.summary}>
        {preview ?? (
          <PhotoFrame source={photo.source} style={styles.thumbnail} />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{label}</AppText>
          {!!hint && (
            <AppText variant="secondary" color="textSecondary">
              {hint}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="tinted"
          size="small"
          icon={ImagePlus}
          label={t(photo.hasPhoto ? 'photos.replace' : 'photos.choose')}
          isDisabled={photo.isSaving}
          style={styles.action}
          onPress={photo.pickPhoto}
        />
        {photo.hasPhoto && (
          <Button
            variant="neutral"
            size="small"
            label={t('photos.remove')}
            isDisabled={photo.isSaving}
            style={styles.action}
            onPress={photo.removePhoto}
          />
        )}
      </View>
      {photo.progress !== null && (
        <ProgressBar progress={photo.progress} label={t('photos.uploading')} />
      )}
      {photo.error && <FieldError message={describeError(photo.error)} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  thumbnail: { width: PHOTO_PREVIEW_SIZE, height: PHOTO_PREVIEW_SIZE },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
