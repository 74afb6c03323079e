import type { Translations } from '../../messageTypes';

export const historyMessages: Translations['history'] = {};
