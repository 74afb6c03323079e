import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, RADII, useTheme, type ColorName } from '@/theme';

interface ProgressSegment {
  /** The share of the whole bar, between 0 and 1. */
  fraction: number;
  color: ColorName;
}

interface SegmentedProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** Each segment has a distinct color. */
  segments: readonly ProgressSegment[];
  style?: StyleProp<ViewStyle>;
}

interface ProgressBarProps extends Omit<SegmentedProgressBarProps, 'segments'> {
  fraction: number;
  color?: ColorName;
}

/** Treats NaN, the fraction of an empty total, as 0. */
function convertToPercent(fraction: number): number {
  return Number.isNaN(fraction) ? 0 : Math.min(Math.max(fraction, 0), 1) * 100;
}

function SegmentFill({ fraction, color }: ProgressSegment): ReactNode {
  const { colors } = useTheme();
  const width = `${convertToPercent(fraction)}%` as const;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(width, { duration: 200 }) }));
  return (
    <Animated.View
      style={[{ borderRadius: RADII.full, backgroundColor: colors[color] }, widthStyle]}
    />
  );
}

export function SegmentedProgressBar({
  label,
  segments,
  style,
}: SegmentedProgressBarProps): ReactNode {
  const styles = useStyles();
  const totalFraction = segments.reduce((sum, { fraction }) => sum + fraction, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(convertToPercent(totalFraction))}
      style={[styles.track, style]}
    >
      {segments
        .filter(({ fraction }) => fraction > 0)
        .map((segment) => (
          <SegmentFill key={segment.color} {...segment} />
        ))}
    </View>
  );
}

export function ProgressBar({
  fraction,
  color = 'accent',
  ...barProps
}: ProgressBarProps): ReactNode {
  return <SegmentedProgressBar segments={[{ fraction, color }]} {...barProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 6,
    overflow: 'hidden',
    borderRadius: RADII.full,
    backgroundColor: colors.progressTrack,
  },
}));
