// Any number of choices from a sheet, bound to a react-hook-form value.
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SelectField } from '../inputs/SelectField';
import { OptionSheet } from '../sheets/OptionSheet';
import type { BoundFieldProps } from './fieldProps';
import type { OptionFieldProps } from './FormSelectField';

export function FormMultiSelectField<Values extends FieldValues>({
  label,
  options,
  placeholder,
  hint,
  emptyMessage,
  ...controllerProps
}: BoundFieldProps<Values, string[]> & OptionFieldProps<string>): ReactNode {
  const { field, fieldState } = useController(controllerProps);
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedValues: string[] = field.value;
  const selectedLabels = options
    .filter(option => selectedValues.includes(option.value))
    .map(option => option.label);

  function handleToggle(toggledValue: string): void {
    field.onChange(
      selectedValues.includes(toggledValue)
        ? selectedValues.filter(value => value !== toggledValue)
        : [...selectedValues, toggledValue],
    );
  }

  return (
    <>
      <SelectField
        label={label}
        value={selectedLabels.join(', ')}
        placeholder={placeholder}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isMultiple
        isVisible={isChoosing}
        title={label}
        options={options}
        selectedValues={selectedValues}
        emptyMessage={emptyMessage}
        onSelect={handleToggle}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
