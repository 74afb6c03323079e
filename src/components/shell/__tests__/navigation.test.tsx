import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';

describe('tab bar', () => {
  it('starts on the Projects tab', async () => {
    await renderApp();

    expect(screen.getByRole('tab', { name: 'Projects' })).toBeSelected();
  });

  it('opens the pressed tab', async () => {
    const { getPathname } = await renderApp();

    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(getPathname()).toBe('/settings');
  });
});

describe('not-found route', () => {
  it('leads to Projects', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/unknown/path' });

    await userEvent.press(screen.getByRole('button', { name: 'Go to Projects' }));

    expect(screen.getByRole('tab', { name: 'Projects' })).toBeSelected();
    expect(getPathname()).toBe('/');
  });
});

describe('top bar', () => {
  it('goes back to Projects from a screen that a link opened', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/settings/privacy' });

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(getPathname()).toBe('/');
  });
});
