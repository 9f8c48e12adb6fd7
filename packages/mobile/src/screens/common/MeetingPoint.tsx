// A stop's meeting-point note, with a thumbnail that opens its photo.
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../components/common/AppPressable';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { PhotoFrame } from '../../components/common/PhotoFrame';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { useDesignTokens } from '../../context/AppearanceContext';
import { usePhotoSource } from '../../hooks/account/usePhotos';
import type { Stop } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';

interface MeetingPointProps {
  stop: Pick<Stop, 'name' | 'meetingNote' | 'photoId'>;
}

export function MeetingPoint({ stop }: MeetingPointProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const source = usePhotoSource(stop.photoId);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);

  if (!stop.meetingNote && stop.photoId === null) {
    return null;
  }
  const note = stop.meetingNote || t('photos.meetingPoint');
  const handleClose = () => setIsPhotoOpen(false);

  return (
    <>
      <View style={styles.container}>
        <MapPin size={19} color={colors.text} />
        <AppText variant="secondaryMedium" style={styles.note}>
          {note}
        </AppText>
        {stop.photoId !== null && (
          <AppPressable
            aria-label={t('photos.showMeetingPoint')}
            style={styles.thumbnailButton}
            onPress={() => setIsPhotoOpen(true)}
          >
            <PhotoFrame source={source} style={styles.thumbnail} />
          </AppPressable>
        )}
      </View>
      <ModalSheet
        isVisible={isPhotoOpen}
        title={stop.name}
        subtitle={note}
        footer={
          <Button
            variant="neutral"
            label={t('common.close')}
            onPress={handleClose}
          />
        }
        onClose={handleClose}
      >
        <PhotoFrame source={source} resizeMode="contain" style={styles.photo} />
      </ModalSheet>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  note: { flex: 1 },
  thumbnailButton: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  thumbnail: { width: 64, height: 48, borderRadius: spacing.sm },
  photo: { aspectRatio: 1 },
}));
