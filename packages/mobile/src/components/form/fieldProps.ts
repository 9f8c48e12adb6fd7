// The props that bind a field to a react-hook-form value of the type `Value`.
import type {
  FieldPathByValue,
  FieldValues,
  UseControllerProps,
} from 'react-hook-form';

export type BoundFieldProps<Values extends FieldValues, Value> = Pick<
  UseControllerProps<Values, FieldPathByValue<Values, Value>>,
  'control' | 'name' | 'rules'
>;
