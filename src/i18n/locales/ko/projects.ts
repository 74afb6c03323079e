import type { Translations } from '../../messageTypes';

export const projectsMessages: Translations['projects'] = {};
