import { Platform } from 'react-native';

/** Registers the tests only under one jest preset, so that the other reports none as skipped. */
export function describeOnPlatform(platform: 'ios' | 'android', defineTests: () => void): void {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
