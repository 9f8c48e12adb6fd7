// The outline of an input, with its error or hint beneath.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { FieldError } from './FieldError';

interface FieldFrameProps {
  hint?: string;
  error?: string | null;
  isFocused?: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

export function FieldFrame({
  hint,
  error,
  isFocused = false,
  isDisabled = false,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.outline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        {children}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  field: { gap: spacing.sm },
  // The padding makes room for the thicker border, so that focus moves nothing.
  outline: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalid: { padding: 0, borderWidth: 2, borderColor: colors.danger },
  disabled: { backgroundColor: colors.fill },
  hint: { paddingHorizontal: spacing.xs },
}));
