import { createNativePlatform } from '@/platform/native/createNativePlatform';
import { registerApp } from '@/registerApp';

registerApp(createNativePlatform());
