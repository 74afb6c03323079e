// Expo transpiles only this file; tsx loads the TypeScript module that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseConfig } from '../../app.config';

// The remaining fields configure native builds, with paths relative to the repository root.
const { name, slug, scheme, version, orientation, userInterfaceStyle, ios, android } = baseConfig;

export default {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: ios?.bundleIdentifier },
  android: { package: android?.package },
} satisfies ExpoConfig;
