// A vehicle's registration, drawn as a licence plate.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

export function PlateBadge({ plate }: { plate: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('ride.plate', { plate })}
      style={styles.container}
    >
      <View style={styles.plate}>
        <View style={styles.band} />
        <AppText
          variant="secondaryStrong"
          color="onPlate"
          maxFontSizeMultiplier={1.5}
          style={styles.text}
        >
          {plate}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts }) => ({
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  plate: {
    flexShrink: 1,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.onPlate,
    borderRadius: 6,
    backgroundColor: colors.plate,
    overflow: 'hidden',
  },
  band: { width: 8, backgroundColor: colors.brand },
  text: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    fontFamily: fonts.bold,
    letterSpacing: 0.3,
  },
}));
