import type { Translations } from '../../messageTypes';

export const resultsMessages: Translations['results'] = {};
