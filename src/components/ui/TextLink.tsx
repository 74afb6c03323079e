import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES, type ColorName } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface TextLinkProps extends LabeledAction {
  color?: ColorName;
  size?: 'large' | 'small';
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  color = 'accentText',
  size = 'large',
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: TextLinkProps): ReactNode {
  return (
    <Touchable
      aria-label={ariaLabel}
      disabled={isDisabled}
      feedback="opacity"
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      <Text
        variant={size === 'large' ? 'body' : 'small'}
        weight="semibold"
        color={isDisabled ? 'textSecondary' : color}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
});
