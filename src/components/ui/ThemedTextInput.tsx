import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useState,
  type ComponentType,
  type ReactNode,
  type RefAttributes,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALES, useTheme } from '@/theme';

type ThemedTextInputProps = TextInputProps & RefAttributes<TextInput>;

export const IsInsideSheetContext = createContext(false);

// The library types its ref as the gesture-handler wrapper, which forwards it to a `TextInput`.
const LibraryTextInput = BottomSheetTextInput as ComponentType<ThemedTextInputProps>;

/**
 * Props cross the sheet's portal one render late. Without a local copy of `value`, each keystroke
 * would be reverted for that render, which moves the caret and interrupts Korean composition.
 */
function SheetTextInput({ value, onChangeText, ...inputProps }: ThemedTextInputProps): ReactNode {
  const [localValue, setLocalValue] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setLocalValue(value);
  }

  function handleChangeText(text: string): void {
    setLocalValue(text);
    onChangeText?.(text);
  }

  return <LibraryTextInput value={localValue} onChangeText={handleChangeText} {...inputProps} />;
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
      selectionColor={colors.accent}
      {...inputProps}
    />
  );
}
