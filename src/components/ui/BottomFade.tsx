import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme';

/** Fades scrolling content into the background, across the width of its parent. */
export function BottomFade(position: Pick<ViewStyle, 'top' | 'height'>): ReactNode {
  const { background } = useTheme().colors;
  return (
    <LinearGradient colors={[`${background}00`, background]} style={[styles.fade, position]} />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
