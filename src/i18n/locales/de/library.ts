import type { Translations } from '../../messageTypes';

export const libraryMessages: Translations['library'] = {};
