import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, ScreenWakeLock } from '@/components/ui';
import { useTheme } from '@/theme';

const RING_SIZE = 26;
const STROKE_WIDTH = 2.5;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
/** Keeps the arc visible at the start of a run. */
const MIN_FRACTION = 0.04;

/** Replaces the AI review icon during a run. */
export function RunProgressRing({ fraction }: { fraction: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.icon}>
      <ScreenWakeLock />
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE} stroke={colors.border} />
          <Circle
            {...CIRCLE}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[Math.max(fraction, MIN_FRACTION) * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Icon name="sparkles" size={12} color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
