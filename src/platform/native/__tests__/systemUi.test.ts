import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createHaptics, createShareSheet } from '../systemUi';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeExpoFileSystem'));
jest.mock('expo-haptics');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a file by its file URI and MIME type', async () => {
  await createShareSheet().shareFile('cache/exports/My trip.zip', 'application/zip');

  expect(shareAsync).toHaveBeenCalledWith('file:///app/Caches/exports/My%20trip.zip', {
    mimeType: 'application/zip',
  });
});

it('shares text in the message field, which both platforms read', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await createShareSheet().shareText('Join my review');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Join my review' });
});

describe('haptics', () => {
  const isAndroid = Platform.OS === 'android';
  const nativePlayer = jest.mocked(isAndroid ? performAndroidHapticsAsync : notificationAsync);

  it.each([
    ['success', isAndroid ? 'confirm' : 'success'],
    ['error', isAndroid ? 'reject' : 'error'],
  ] as const)("plays %s as the system's %s feedback", (effect, expectedType) => {
    nativePlayer.mockResolvedValue();

    createHaptics().playEffect(effect);

    expect(nativePlayer).toHaveBeenLastCalledWith(expectedType);
  });

  it('handles the rejection of a failed effect', () => {
    const rejection = Promise.reject(new Error('Haptics are not supported'));
    const catchSpy = jest.spyOn(rejection, 'catch');
    nativePlayer.mockReturnValue(rejection);

    createHaptics().playEffect('success');

    expect(catchSpy).toHaveBeenCalled();
  });
});
