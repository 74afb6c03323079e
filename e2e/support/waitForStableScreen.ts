import type { Page } from '@playwright/test';

const STABLE_DURATION_MS = 200;
/** A skeleton or a progress bar never stops changing, so the wait ends without an error. */
const ANIMATION_TIMEOUT_MS = 1500;
const IMAGE_TIMEOUT_MS = 10_000;

/** Waits until fonts and visible images have loaded and the DOM has stopped changing. */
export function waitForStableScreen(page: Page): Promise<void> {
  return page.evaluate(
    async ([stableDurationMs, animationTimeoutMs, imageTimeoutMs]) => {
      const startTime = performance.now();
      let lastChangeTime = startTime;
      // Reanimated animates by changing inline styles, which getAnimations does not report.
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });

      function isImageLoading(image: HTMLImageElement): boolean {
        const { top, bottom, left, right } = image.getBoundingClientRect();
        return !image.complete && bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
      }

      function isFiniteAnimationRunning({ playState, effect }: Animation): boolean {
        return playState === 'running' && effect?.getTiming().iterations !== Infinity;
      }

      function isStable(): boolean {
        const elapsedMs = performance.now() - startTime;
        const isLoading = [...document.images].some(isImageLoading);
        const isAnimating =
          performance.now() - lastChangeTime < stableDurationMs ||
          document.getAnimations().some(isFiniteAnimationRunning);
        return (
          (!isLoading || elapsedMs > imageTimeoutMs) &&
          (!isAnimating || elapsedMs > animationTimeoutMs)
        );
      }

      do {
        await document.fonts.ready;
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      } while (!isStable());
      observer.disconnect();
    },
    [STABLE_DURATION_MS, ANIMATION_TIMEOUT_MS, IMAGE_TIMEOUT_MS] as const,
  );
}
