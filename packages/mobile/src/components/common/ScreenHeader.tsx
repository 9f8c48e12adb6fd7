// The header of a pushed or modal screen.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Shows a cross; pass it instead of `onBack`. */
  onClose?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        )}
      </View>
      <View style={styles.titles}>
        {!!title && (
          <AppText
            role="heading"
            variant="button"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.centered}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.centered}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  side: {
    flexDirection: 'row',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1 },
  centered: { textAlign: 'center' },
}));
