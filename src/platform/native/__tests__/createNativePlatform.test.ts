import Constants from 'expo-constants';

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

function setConfiguredApiUrl(apiUrl: string | undefined) {
  Constants.expoConfig = { name: 'Shortroll', slug: 'shortroll', extra: { apiUrl } };
}

it('reads the API address from the app configuration', () => {
  setConfiguredApiUrl('https://api.example.com');

  expect(createNativePlatform().apiUrl).toBe('https://api.example.com');
});

it('names API_URL when no address is configured', () => {
  setConfiguredApiUrl(undefined);

  expect(() => createNativePlatform()).toThrow('API_URL');
});

it('accepts an address from the entry point', () => {
  setConfiguredApiUrl(undefined);

  expect(createNativePlatform('http://localhost:3000').apiUrl).toBe('http://localhost:3000');
});

it('returns the language tags in order of preference', () => {
  setConfiguredApiUrl('https://api.example.com');

  expect(createNativePlatform().getLanguageTags()).toEqual(['ko-KR', 'en-US']);
});
