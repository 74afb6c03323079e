import { notificationAsync, selectionAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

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

it.each(['success', 'error'] as const)('plays %s as notification feedback', (effect) => {
  jest.mocked(notificationAsync).mockResolvedValue();

  createHaptics().playEffect(effect);

  expect(notificationAsync).toHaveBeenLastCalledWith(effect);
});

it('handles the rejection of a failed haptic effect', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(selectionAsync).mockReturnValue(rejection);

  createHaptics().playEffect('selection');

  expect(catchSpy).toHaveBeenCalled();
});
