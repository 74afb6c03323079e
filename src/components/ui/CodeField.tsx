import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { createThemedStyles, SPACING, TYPOGRAPHY } from '@/theme';

import { CodeCells } from './CodeCells';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { ThemedTextInput } from './ThemedTextInput';

interface CodeFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  digitCount: number;
  /** Receives at most `digitCount` digits, also when the pasted text has other characters. */
  onChangeText: (code: string) => void;
  errorMessage?: string | null;
}

/** A complete code that is pasted after `currentCode` replaces it. */
function extractCode(text: string, currentCode: string, digitCount: number): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const appendedDigits = digits.startsWith(currentCode) ? digits.slice(currentCode.length) : '';
  return (appendedDigits.length >= digitCount ? appendedDigits : digits).slice(0, digitCount);
}

/** A one-time code. One invisible input covers the cells, so that paste and autofill work. */
export function CodeField({
  label,
  value,
  digitCount,
  onChangeText,
  errorMessage,
  ...inputProps
}: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Text
        aria-hidden
        variant="small"
        weight="semibold"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </Text>
      <View>
        <CodeCells
          aria-hidden
          code={value}
          cellCount={digitCount}
          activeIndex={isFocused ? Math.min(value.length, digitCount - 1) : undefined}
          isInvalid={Boolean(errorMessage)}
        />
        <ThemedTextInput
          aria-label={label}
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          inputMode="numeric"
          caretHidden
          value={value}
          onChangeText={(text) => onChangeText(extractCode(text, value, digitCount))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent, fontSize: TYPOGRAPHY.body.fontSize },
}));
