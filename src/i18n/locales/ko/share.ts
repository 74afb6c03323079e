import type { Translations } from '../../messageTypes';

export const shareMessages: Translations['share'] = {};
