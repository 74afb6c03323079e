import type { Translations } from '../../messageTypes';

export const proMessages: Translations['pro'] = {};
