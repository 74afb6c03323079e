import { countCharacters } from '@shortroll/contract';
import { useState, type ReactNode, type Ref } from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, MAX_FONT_SCALES, RADII, SIZES, SPACING, TYPOGRAPHY } from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { ThemedTextInput } from './ThemedTextInput';

const BORDER_WIDTH = 2;
const HORIZONTAL_PADDING = SPACING.lg - BORDER_WIDTH;
const VERTICAL_PADDING = 7;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Shows a counter. Longer text is kept, so that validation can report it. */
  characterLimit?: number;
  errorMessage?: string | null;
  /** The height of an empty `multiline` field. */
  minLineCount?: number;
  /** A control at the end of the field, such as Paste. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

function CharacterCounter({ value, limit }: { value: string; limit: number }): ReactNode {
  const characterCount = countCharacters(value.trim());
  return (
    <Text variant="caption" color={characterCount > limit ? 'dangerText' : 'textSecondary'}>
      {`${characterCount}/${limit}`}
    </Text>
  );
}

export function TextField({
  label,
  characterLimit,
  errorMessage,
  minLineCount = 3,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useWindowDimensions();
  const labelHeight = TYPOGRAPHY.caption.lineHeight * Math.min(fontScale, MAX_FONT_SCALES.caption);
  const minHeight = minLineCount * TYPOGRAPHY.body.lineHeight + VERTICAL_PADDING;

  return (
    <View style={style}>
      <View
        style={[styles.field, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}
      >
        <View style={styles.inputArea}>
          <View style={styles.labelRow}>
            <Text
              aria-hidden
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
            {characterLimit !== undefined && (
              <CharacterCounter value={inputProps.value} limit={characterLimit} />
            )}
          </View>
          <ThemedTextInput
            aria-label={label}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              // A single-line input extends under the label, so that the whole field is its touch target.
              inputProps.multiline
                ? [styles.multilineInput, { minHeight, marginTop: labelHeight + VERTICAL_PADDING }]
                : { paddingTop: labelHeight + VERTICAL_PADDING },
            ]}
            {...inputProps}
          />
        </View>
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.fill,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.dangerText },
  inputArea: { flex: 1 },
  labelRow: {
    position: 'absolute',
    top: VERTICAL_PADDING,
    left: HORIZONTAL_PADDING,
    right: HORIZONTAL_PADDING,
    flexDirection: 'row',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  label: { flex: 1 },
  input: {
    minHeight: SIZES.input - 2 * BORDER_WIDTH,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The border of the field is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { maxHeight: 140, paddingTop: 2, textAlignVertical: 'top' },
  trailing: { paddingRight: SPACING.sm },
}));
