import Constants from 'expo-constants';
import { Appearance } from 'react-native';

import { createNativePlatform } from '../createNativePlatform';

jest.mock('@mediapipe/face_detection/face_detection_full_range.tflite', () => 1);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'ko-KR' }, { languageTag: 'en-US' }],
}));
jest.mock('expo-media-library', () => jest.requireActual('./support/fakeExpoMediaLibrary'));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-fast-tflite', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));

const CONFIG = {
  apiUrl: 'https://api.example.com',
  privacyPolicyUrl: 'https://example.com/privacy',
  supportEmail: 'support@example.com',
};

function setConfigExtra(extra: typeof CONFIG | undefined) {
  Constants.expoConfig = { name: 'Shortroll', slug: 'shortroll', extra };
}

it('reads the addresses from the app configuration', () => {
  setConfigExtra(CONFIG);

  expect(createNativePlatform()).toMatchObject(CONFIG);
});

it('names API_URL when no address is configured', () => {
  setConfigExtra(undefined);

  expect(() => createNativePlatform()).toThrow('API_URL');
});

it('accepts the addresses from the entry point', () => {
  setConfigExtra(undefined);

  expect(createNativePlatform(CONFIG)).toMatchObject(CONFIG);
});

it('returns the language tags in order of preference', () => {
  expect(createNativePlatform(CONFIG).getLanguageTags()).toEqual(['ko-KR', 'en-US']);
});

it('removes the color scheme override for the system appearance', () => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

  createNativePlatform(CONFIG).setSystemAppearance('system');

  expect(setColorSchemeSpy).toHaveBeenCalledWith('unspecified');
});
