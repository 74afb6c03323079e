import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useState,
  type ComponentType,
  type ReactNode,
  type RefAttributes,
} from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALES, useTheme } from '@/theme';

type ThemedTextInputProps = TextInputProps & RefAttributes<TextInput>;

export const IsInsideSheetContext = createContext(false);

// The library types its ref as the gesture-handler wrapper, which forwards it to a `TextInput`.
const LibraryTextInput = BottomSheetTextInput as ComponentType<ThemedTextInputProps>;

/**
 * Props cross the sheet's portal late, and a stale `value` would move the caret and interrupt
 * Korean composition. So the input shows what was typed until `value` catches up or is replaced.
 */
function SheetTextInput({
  value = '',
  onChangeText,
  ...inputProps
}: ThemedTextInputProps): ReactNode {
  const [pendingValues, setPendingValues] = useState<string[]>([]);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    const pendingIndex = pendingValues.lastIndexOf(value);
    setPendingValues(pendingIndex === -1 ? [] : pendingValues.slice(pendingIndex + 1));
    setPreviousValue(value);
  }

  function handleChangeText(text: string): void {
    setPendingValues((values) => [...values, text]);
    onChangeText?.(text);
  }

  return (
    <LibraryTextInput
      value={pendingValues.at(-1) ?? value}
      onChangeText={handleChangeText}
      {...inputProps}
    />
  );
}

/** A sheet rises above the keyboard only for its own input component. */
export function ThemedTextInput(inputProps: ThemedTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const Input = use(IsInsideSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS tints the caret with this color and lightens it for the highlight. Android draws it as is.
      selectionColor={Platform.OS === 'android' ? colors.textHighlight : colors.accent}
      {...inputProps}
    />
  );
}
