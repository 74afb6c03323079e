import { act, screen, userEvent } from '@testing-library/react-native';

import { createTestServices, renderApp } from '@test/support/renderApp';

async function selectOption(rowName: string, optionName: string) {
  await userEvent.press(screen.getByRole('button', { name: rowName }));
  await userEvent.press(screen.getByRole('radio', { name: optionName }));
}

describe('Settings', () => {
  it('switches the language at once', async () => {
    await renderApp({ initialUrl: '/settings' });

    await selectOption('Language', 'Deutsch');

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  it('keeps the language after a restart', async () => {
    const { platform } = await renderApp({ initialUrl: '/settings' });
    await selectOption('Language', '한국어');

    const { preferences } = await createTestServices(platform);

    expect(preferences.store.getState().language).toBe('ko');
  });

  it('follows a device language that changed in the background', async () => {
    const { platform } = await renderApp({ initialUrl: '/settings' });
    await act(async () => platform.foregroundMonitor.setValue(false));
    platform.getLanguageTags = () => ['es-MX'];

    await act(async () => platform.foregroundMonitor.setValue(true));

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it('switches the appearance at once', async () => {
    await renderApp({ initialUrl: '/settings' });

    await selectOption('Appearance', 'Dark');

    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#F9F8F6' });
  });

  it('shows the app version', async () => {
    await renderApp({ initialUrl: '/settings' });

    expect(screen.getByText('Shortroll 1.0.0')).toBeOnTheScreen();
  });

  it('opens the privacy explanation', async () => {
    await renderApp({ initialUrl: '/settings' });

    await userEvent.press(screen.getByRole('button', { name: 'What leaves this phone' }));

    expect(screen.getByText('Your originals stay here')).toBeOnTheScreen();
  });

  it('shows the license text of a package', async () => {
    await renderApp({ initialUrl: '/settings/licenses' });

    await userEvent.press(screen.getByRole('button', { name: '@expo/vector-icons' }));

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
