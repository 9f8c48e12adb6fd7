// A date (`YYYY-MM-DD`) or time (`HH:mm`) from the system picker, bound to a react-hook-form value.
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useDependencies } from '../../context/DependenciesContext';
import { formatLocalizedDate } from '../../i18n/formats';
import { SelectField } from '../inputs/SelectField';
import type { BoundFieldProps } from './fieldProps';

interface FormDateTimeFieldProps<
  Values extends FieldValues,
> extends BoundFieldProps<Values, string> {
  mode: 'date' | 'time';
  label: string;
  hint?: string;
  minimumDate?: string;
}

export function FormDateTimeField<Values extends FieldValues>({
  mode,
  label,
  hint,
  minimumDate,
  ...controllerProps
}: FormDateTimeFieldProps<Values>): ReactNode {
  const { DateTimePicker } = useDependencies();
  const { field, fieldState } = useController(controllerProps);
  const [isPicking, setIsPicking] = useState(false);

  function handleConfirm(value: string): void {
    setIsPicking(false);
    field.onChange(value);
  }

  return (
    <>
      <SelectField
        label={label}
        value={
          mode === 'date'
            ? formatLocalizedDate(field.value, 'full')
            : field.value
        }
        icon={mode === 'date' ? Calendar : Clock}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={field.value}
          minimumDate={minimumDate}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
