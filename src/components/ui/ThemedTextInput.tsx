import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ComponentType, type ReactNode, type RefAttributes } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALES, useTheme } from '@/theme';

type ThemedTextInputProps = TextInputProps & RefAttributes<TextInput>;

export const IsInsideSheetContext = createContext(false);

// The library types its ref as the gesture-handler wrapper, which forwards it to a `TextInput`.
const SheetTextInput = BottomSheetTextInput as ComponentType<ThemedTextInputProps>;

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
