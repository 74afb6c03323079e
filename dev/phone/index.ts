import Constants from 'expo-constants';

import { createNativePlatform } from '@/platform/native/createNativePlatform';
import { registerApp } from '@/registerApp';

import { EXAMPLE_CONTACTS } from '../fakes/exampleContacts';
import { createFakeBilling } from '../fakes/fakeBilling';
import { getDevApiUrl } from './devApiUrl';

const apiUrl = getDevApiUrl(Constants.expoConfig?.hostUri, process.env.EXPO_PUBLIC_API_PORT);
const platform = createNativePlatform({ apiUrl, ...EXAMPLE_CONTACTS });

registerApp({
  ...platform,
  billing: createFakeBilling({
    tokenStore: platform.tokenStore,
    createUuid: platform.createUuid,
    getOutcome: () => 'purchased',
  }),
});
