// Derives form validation from the server's schemas, so that each limit is declared once.
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { i18next } from '../../i18n';
import { hasErrorCode } from './errors';

export { inputLimits } from './generated/inputLimits';

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

interface TextFieldRules {
  maxLength: number;
  rules: { validate: (value: unknown) => string | true };
}

/** Returns the props that enforce an entry of `inputLimits` on a FormTextField. */
export function buildTextRules({
  minLength = 0,
  maxLength,
}: TextLimits): TextFieldRules {
  return {
    maxLength,
    rules: {
      validate: value =>
        String(value).trim().length >= minLength ||
        i18next.t('validation.required'),
    },
  };
}

/** Marks each form field that the server reported as invalid, with its text in `messages` or a general one. */
export function showFieldViolations<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  messages: Record<string, string> = {},
): void {
  if (!hasErrorCode(error, 'invalid_input')) {
    return;
  }
  for (const { field } of error.details.violations) {
    if (field in form.getValues()) {
      form.setError(field as Path<Values>, {
        message: messages[field] ?? i18next.t('validation.invalid'),
      });
    }
  }
}
