import type { Locator, Page } from '@playwright/test';

export function getProjectCard(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

function getLibraryTiles(page: Page): Locator {
  return page.getByRole('checkbox', { name: /\.\w+/ });
}

export async function openNewProject(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'New project' }).first().click();
}

export async function selectNewestPhotos(page: Page, photoCount: number): Promise<void> {
  for (let index = 0; index < photoCount; index++) {
    await getLibraryTiles(page).nth(index).check();
  }
}

/** Creates a project through the UI, from Projects to Review. Returns the project's id. */
export async function createProject(
  page: Page,
  { title = 'Lakeside wedding', photoCount = 6 } = {},
): Promise<string> {
  await openNewProject(page);
  await selectNewestPhotos(page, photoCount);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: /^Start with/ }).click();
  await page.waitForURL('**/projects/*');
  return new URL(page.url()).pathname.split('/').at(-1)!;
}

export async function pressProjectMenuItem(
  page: Page,
  title: string,
  itemName: string,
): Promise<void> {
  await page.getByRole('button', { name: `Options for ${title}` }).click();
  await page.getByRole('button', { name: itemName }).click();
}

export async function deleteProject(page: Page, title: string): Promise<void> {
  await pressProjectMenuItem(page, title, 'Delete project');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
}

/** Drags the card to the left and keeps the pointer down. */
export async function dragProjectCard(page: Page, title: string): Promise<void> {
  const card = getProjectCard(page, title);
  await card.hover();
  const { x, y, width, height } = (await card.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 130, y + height / 2, { steps: 8 });
}
