import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconCircle({
  icon,
  size = 44,
  color = 'text',
  background = 'fill',
}: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={Math.max(size / 2, 14)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
