import type { Translations } from '../../messageTypes';

export const settingsMessages: Translations['settings'] = {};
