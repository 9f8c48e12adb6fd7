// A labelled text input.
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Pressable,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { useDesignTokens } from '../../context/AppearanceContext';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput | null>;
  label: string;
  value: string;
  hint?: string;
  error?: string | null;
  /** Shows the length of `value` against `maxLength`. */
  hasCounter?: boolean;
  /** Leaves the label to screen readers, for a field that has a heading. */
  isLabelHidden?: boolean;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  ref,
  label,
  hint,
  error,
  hasCounter = false,
  isLabelHidden = false,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useDesignTokens();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength, multiline } = inputProps;
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => inputRef.current,
    [],
  );

  return (
    <FieldFrame hint={hint} error={error} isFocused={isFocused}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.content}
      >
        {!isLabelHidden && (
          <View aria-hidden style={styles.labelRow}>
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.label}
            >
              {label}
            </AppText>
            {hasCounter && (
              <AppText variant="caption" color="textSecondary">
                {value.length}/{maxLength}
              </AppText>
            )}
          </View>
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          // iOS scrolls a multiline input above the keyboard only if the input itself does not scroll.
          scrollEnabled={false}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
      </Pressable>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, fonts, spacing, typography }) => ({
  content: { gap: 2, paddingHorizontal: 15, paddingVertical: 9 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  // A lineHeight would misalign single-line input on iOS.
  input: {
    minHeight: 24,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 60,
    paddingTop: 2,
    textAlignVertical: 'top',
  },
}));
