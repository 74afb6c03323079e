import type { Translations } from '../../messageTypes';

export const accountMessages: Translations['account'] = {};
