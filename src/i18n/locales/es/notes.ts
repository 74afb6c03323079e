import type { Translations } from '../../messageTypes';

export const notesMessages: Translations['notes'] = {};
