// One choice in an OptionSheet.
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useDesignTokens } from '../../context/AppearanceContext';
import { AppPressable } from '../common/AppPressable';
import { ListRow } from '../lists/ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: LucideIcon;
}

interface OptionRowProps {
  option: Option<unknown>;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  option,
  role,
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  const { colors } = useDesignTokens();
  const { label, subtitle, icon } = option;
  return (
    <AppPressable
      role={role}
      aria-label={label}
      accessibilityHint={subtitle}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <ListRow
        title={label}
        subtitle={subtitle}
        icon={icon}
        iconTone={isSelected ? 'primary' : 'neutral'}
        trailing={isSelected && <Check size={22} color={colors.primary} />}
      />
    </AppPressable>
  );
}
