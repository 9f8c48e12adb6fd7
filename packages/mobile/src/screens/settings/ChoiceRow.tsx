// A settings row that shows the current choice and opens a sheet with the others.
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        selectedValues={[value]}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
