import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /**
   * `opacity` suits full-width rows and text; `scale` suits buttons, cards and tiles. `opaqueScale`
   * keeps the text contrast of a control that stays pressed during a drag.
   */
  feedback?: 'scale' | 'opaqueScale' | 'opacity';
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with press feedback, whose role defaults to `button`. */
export function Touchable({
  feedback = 'scale',
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && pressedStyles[feedback]]}
      {...pressableProps}
    />
  );
}

const pressedStyles = StyleSheet.create({
  scale: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  opaqueScale: { transform: [{ scale: 0.97 }] },
  opacity: { opacity: 0.55 },
});
