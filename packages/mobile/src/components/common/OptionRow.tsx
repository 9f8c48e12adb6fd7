// One choice in an OptionSheet.
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useDesignTokens } from '../../context/AppearanceContext';
import { AppPressable } from './AppPressable';
import { ListRow } from './ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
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
  const { label, subtitle, icon, isDisabled } = option;
  return (
    <AppPressable
      role={role}
      aria-label={label}
      accessibilityHint={subtitle}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <ListRow
        title={label}
        subtitle={subtitle}
        icon={icon}
        iconTone={isSelected ? 'primary' : 'neutral'}
        isDisabled={isDisabled}
        trailing={
          isSelected ? (
            <Check size={22} color={colors.primary} />
          ) : (
            isDisabled && <Ban size={20} color={colors.textSecondary} />
          )
        }
      />
    </AppPressable>
  );
}
