import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';

import type { Platform } from '@/platform';
import { createFakePlatform } from '@test/fakes/fakePlatform';
import { openSqlJsConnection } from '@test/fakes/sqlJsConnection';

import { AppLoader } from '../AppLoader';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function renderLoader(openSqlConnection: Platform['openSqlConnection']) {
  render(
    <AppLoader platform={createFakePlatform({ openSqlConnection })}>
      <Text>Started</Text>
    </AppLoader>,
  );
}

describe('AppLoader', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.mocked(SplashScreen.hide).mockClear();
    jest.spyOn(console, 'error').mockImplementation();
  });

  it('keeps the splash screen while the database opens', () => {
    renderLoader(() => new Promise(() => {}));

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('replaces the splash screen with an explanation when the database fails to open', async () => {
    renderLoader(() => Promise.reject(new Error('SQLITE_FULL')));

    expect(await screen.findByText('Shortroll couldn’t start')).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  it('starts the app when the retry succeeds', async () => {
    const connection = await openSqlJsConnection();
    renderLoader(
      jest.fn().mockRejectedValueOnce(new Error('SQLITE_FULL')).mockResolvedValue(connection),
    );

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Started')).toBeOnTheScreen();
  });
});
