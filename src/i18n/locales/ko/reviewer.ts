import type { Translations } from '../../messageTypes';

export const reviewerMessages: Translations['reviewer'] = {};
