import { expect, type Locator, type Page } from '@playwright/test';

import { waitForStableScreen } from './waitForStableScreen';

function getCurrentPhoto(page: Page): Locator {
  return page.getByRole('img', { name: /^Photo [\d,]+ of/ });
}

/** `label` looks like "Photo 3 of 20, Kept". */
export async function expectCurrentPhoto(page: Page, label: string): Promise<void> {
  await expect(getCurrentPhoto(page)).toHaveAccessibleName(label);
}

export function getCurrentImage(page: Page): Locator {
  return page.getByTestId('current-card').locator('img').last();
}

/** Moves the mouse to the middle of the current photo once it has loaded, and returns that point. */
export async function hoverPhoto(page: Page): Promise<{ x: number; y: number }> {
  await expect(getCurrentImage(page)).toHaveJSProperty('complete', true);
  const { x, y, width, height } = (await getCurrentPhoto(page).boundingBox())!;
  const center = { x: x + width / 2, y: y + height / 2 };
  await page.mouse.move(center.x, center.y);
  return center;
}

/** Leaves the mouse button down. A positive `distance` drags to the right. */
export async function dragPhoto(page: Page, distance: number): Promise<void> {
  const { x, y } = await hoverPhoto(page);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 10 });
}

export async function swipePhoto(page: Page, direction: 'left' | 'right'): Promise<void> {
  await dragPhoto(page, direction === 'right' ? 150 : -150);
  await page.mouse.up();
}

export async function tapPhoto(page: Page, tapCount: 1 | 2): Promise<void> {
  const { x, y } = await hoverPhoto(page);
  // The pager ignores taps until it has handled the image's load event.
  await waitForStableScreen(page);
  await page.mouse.click(x, y, { clickCount: tapCount });
}

export async function selectFilter(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${name} `) }).click();
}
