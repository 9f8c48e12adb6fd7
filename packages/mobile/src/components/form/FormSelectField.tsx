// One choice from a sheet, bound to a react-hook-form value.
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SelectField } from '../inputs/SelectField';
import { OptionSheet, type Option } from '../sheets/OptionSheet';
import type { BoundFieldProps } from './fieldProps';

export interface OptionFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** Shown while no option is selected. */
  placeholder?: string;
  hint?: string;
  /** Shown in the sheet when `options` is empty. */
  emptyMessage?: string;
}

export function FormSelectField<Values extends FieldValues>({
  label,
  options,
  placeholder,
  hint,
  emptyMessage,
  ...controllerProps
}: BoundFieldProps<Values, string | null> &
  OptionFieldProps<string | null>): ReactNode {
  const { field, fieldState } = useController(controllerProps);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        value={options.find(({ value }) => value === field.value)?.label}
        placeholder={placeholder}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={label}
        options={options}
        selectedValues={[field.value]}
        emptyMessage={emptyMessage}
        onSelect={field.onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
