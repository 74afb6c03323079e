import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';

describe('tab bar', () => {
  it('starts on the Projects tab', async () => {
    await renderApp();

    expect(screen.getByRole('tab', { name: 'Projects' })).toBeSelected();
  });

  it('opens the pressed tab', async () => {
    const { getPathname } = await renderApp();

    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(getPathname()).toBe('/settings');
  });
});

describe('not-found route', () => {
  it('leads to Projects', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/unknown/path' });

    fireEvent.press(screen.getByRole('button', { name: 'Go to Projects' }));

    expect(await screen.findByRole('tab', { name: 'Projects' })).toBeSelected();
    expect(getPathname()).toBe('/');
  });
});
