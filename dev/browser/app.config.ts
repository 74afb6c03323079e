// Expo transpiles only this file; tsx loads the TypeScript module that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseConfig } from '../../app.config';

// The remaining fields configure native builds, with paths relative to the repository root.
const { name, slug, scheme, version } = baseConfig;

export default { name, slug, scheme, version, platforms: ['web'] } satisfies ExpoConfig;
