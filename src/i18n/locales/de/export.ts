import type { Translations } from '../../messageTypes';

export const exportMessages: Translations['export'] = {};
