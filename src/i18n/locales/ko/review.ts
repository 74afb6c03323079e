import type { Translations } from '../../messageTypes';

export const reviewMessages: Translations['review'] = {};
