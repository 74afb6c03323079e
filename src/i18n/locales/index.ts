import type { Language } from '@shortroll/contract';

import type { Translations } from '../messageTypes';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { ko } from './ko';

export const TRANSLATIONS: Record<Language, Translations> = { en, es, de, ko };
