import { useMemo } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import type { StackMotion } from './cardPose';

const EXIT_TIMING = { duration: 180, easing: Easing.linear };
const RETURN_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Every function is a worklet. */
export interface StackMotionControl {
  motion: DerivedValue<StackMotion>;
  activeIndex: DerivedValue<number>;
  dragCard: (translationX: number) => void;
  releaseCard: () => void;
  /** Activates the next card at once, so that it takes input while this one leaves. */
  dismissCard: (index: number, direction: number) => void;
  /** Activates the card at `index`, which slides in from `startX`. */
  activateCard: (index: number, startX: number) => void;
}

/** Reanimated completes each animation immediately when the system reduces motion. */
export function useStackMotion(initialIndex: number): StackMotionControl {
  const activeIndex = useSharedValue(initialIndex);
  const dragX = useSharedValue(0);
  const exit = useSharedValue({ startX: 0, direction: 1 });
  const exitProgress = useSharedValue(1);
  const motion = useDerivedValue(() => ({
    activeIndex: activeIndex.get(),
    dragX: dragX.get(),
    exit: exit.get(),
    exitProgress: exitProgress.get(),
  }));

  return useMemo(() => {
    function dragCard(translationX: number): void {
      'worklet';
      dragX.set(translationX);
    }

    function releaseCard(): void {
      'worklet';
      dragX.set(withTiming(0, RETURN_TIMING));
    }

    function dismissCard(index: number, direction: number): void {
      'worklet';
      exit.set({ startX: dragX.get(), direction });
      exitProgress.set(0);
      exitProgress.set(withTiming(1, EXIT_TIMING));
      dragX.set(0);
      activeIndex.set(index + 1);
    }

    function activateCard(index: number, startX: number): void {
      'worklet';
      exitProgress.set(1);
      activeIndex.set(index);
      dragCard(startX);
      releaseCard();
    }

    return { motion, activeIndex, dragCard, releaseCard, dismissCard, activateCard };
  }, [motion, activeIndex, dragX, exit, exitProgress]);
}
