// A labelled Stepper that is bound to a react-hook-form value.
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { FieldFrame } from '../inputs/FieldFrame';
import { Stepper } from '../inputs/Stepper';
import type { BoundFieldProps } from './fieldProps';

interface FormStepperFieldProps<
  Values extends FieldValues,
> extends BoundFieldProps<Values, number> {
  label: string;
  /** An entry of `inputLimits`. */
  limits: { minimum: number; maximum: number };
}

export function FormStepperField<Values extends FieldValues>({
  label,
  limits,
  ...controllerProps
}: FormStepperFieldProps<Values>): ReactNode {
  const styles = useStyles();
  const { field, fieldState } = useController(controllerProps);
  return (
    <FieldFrame error={fieldState.error?.message}>
      <View style={styles.row}>
        <AppText style={styles.label}>{label}</AppText>
        <Stepper
          label={label}
          value={field.value}
          min={limits.minimum}
          max={limits.maximum}
          onChange={field.onChange}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
}));
