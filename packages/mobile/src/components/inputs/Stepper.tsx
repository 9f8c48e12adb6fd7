// An integer between `min` and `max`, changed one step at a time.
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface StepperProps {
  /** Names the quantity for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  const handleStep = (delta: number) => {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  };

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => handleStep(-1)}
      />
      <AppText variant="title" maxFontSizeMultiplier={1.4} style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 30, textAlign: 'center' },
}));
