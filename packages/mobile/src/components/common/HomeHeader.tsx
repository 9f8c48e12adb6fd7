// The header of a role's home screen: the event switcher above a large title.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

// Below this window width, a greeting in the display style wraps beside two buttons.
const MIN_DISPLAY_TITLE_WIDTH = 375;

interface HomeHeaderProps {
  title: string;
  eventName?: string;
  onSwitchEvent?: () => void;
  trailing?: ReactNode;
}

export function HomeHeader({
  title,
  eventName,
  onSwitchEvent,
  trailing,
}: HomeHeaderProps): ReactNode {
  const styles = useStyles();
  const { colors } = useDesignTokens();
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_DISPLAY_TITLE_WIDTH;
  const eventLabel = !!eventName && (
    <AppText
      variant="secondaryMedium"
      color="textSecondary"
      numberOfLines={1}
      style={styles.eventName}
    >
      {eventName}
    </AppText>
  );

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {onSwitchEvent ? (
          <AppPressable
            aria-label={t('common.switchEvent', { eventName })}
            onPress={onSwitchEvent}
            style={styles.switcher}
          >
            {eventLabel}
            <ChevronDown size={16} color={colors.textSecondary} />
          </AppPressable>
        ) : (
          eventLabel
        )}
        <AppText
          role="heading"
          variant={isNarrow ? 'title' : 'display'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  titles: { flex: 1, paddingVertical: spacing.md },
  // The negative margin gives a full touch target without moving the title.
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
    zIndex: 1,
  },
  eventName: { flexShrink: 1 },
}));
