// A chip that opens a sheet, in which one value or all of them are chosen.
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../inputs/Chip';
import type { Option } from '../sheets/OptionRow';
import { OptionSheet } from '../sheets/OptionSheet';

interface FilterChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  /** Null while the filter admits every value. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;

  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? t('participants.all')}`}
        icon={selectedLabel ? Check : ChevronDown}
        tone={selectedLabel ? 'primary' : 'neutral'}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet<Value | null>
        isVisible={isChoosing}
        title={label}
        options={[{ value: null, label: t('participants.all') }, ...options]}
        selectedValues={[value]}
        onSelect={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
