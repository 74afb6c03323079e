import type { Translations } from '../../messageTypes';

export const hintsMessages: Translations['hints'] = {};
