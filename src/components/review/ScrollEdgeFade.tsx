import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

/** Fades the right edge of a row of chips, to show that it scrolls. */
export const ScrollEdgeFade = memo(function ScrollEdgeFade(props: { width: number }): ReactNode {
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.fade, { width: props.width }]}
    />
  );
});

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
