import { memo, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { Icon, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { getStampOpacity, type CardPose } from './cardPose';
import { SWIPE_DIRECTIONS, type SwipeDecision } from './pagerGeometry';

interface DecisionStampProps {
  decision: SwipeDecision;
  pose: DerivedValue<CardPose>;
  viewportWidth: number;
}

/** Sits on the card's trailing side, which stays on screen during the swipe. */
export const DecisionStamp = memo(function DecisionStamp({
  decision,
  pose,
  viewportWidth,
}: DecisionStampProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const direction = SWIPE_DIRECTIONS[decision];
  const color = decision === 'keep' ? 'onKeep' : 'onLightOverlay';
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: getStampOpacity(pose.get().translateX * direction, viewportWidth),
  }));

  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[decision], opacityStyle]}>
      <Icon name={decision === 'keep' ? 'checkmark-sharp' : 'close'} size={26} color={color} />
      <Text variant="heading" color={color}>
        {t(`common.${decision}`)}
      </Text>
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  stamp: {
    position: 'absolute',
    top: SPACING.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
    pointerEvents: 'none',
  },
  keep: { left: SPACING.lg, backgroundColor: colors.keep, transform: [{ rotate: '-10deg' }] },
  skip: {
    right: SPACING.lg,
    backgroundColor: colors.lightOverlay,
    transform: [{ rotate: '10deg' }],
  },
}));
