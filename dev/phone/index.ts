import Constants from 'expo-constants';

import { createNativePlatform } from '@/platform/native/createNativePlatform';
import { registerApp } from '@/registerApp';

import { createFakeBilling } from '../fakes/fakeBilling';
import { getDevApiUrl } from './devApiUrl';

const platform = createNativePlatform(getDevApiUrl(Constants.expoConfig?.hostUri));

registerApp({
  ...platform,
  billing: createFakeBilling({
    tokenStore: platform.tokenStore,
    createUuid: platform.createUuid,
    getOutcome: () => 'purchased',
  }),
});
