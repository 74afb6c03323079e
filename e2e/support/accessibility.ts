import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** Runs axe-core and describes each element that has a serious or critical violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.addScriptTag({ content: axe.source });
  }
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'], preload: false })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) => {
        const markup = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
        return `${id}: ${markup} ${failureSummary.replace(/\s+/g, ' ')}`;
      }),
    );
}
