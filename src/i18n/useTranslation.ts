import { createContext, use } from 'react';

import type { Translator } from './createTranslator';

export const TranslatorContext = createContext<Translator | null>(null);

/** The result and its functions keep their identity until the language changes. */
export function useTranslation(): Translator {
  const translator = use(TranslatorContext);
  if (!translator) {
    throw new Error('useTranslation requires a TranslatorContext provider');
  }
  return translator;
}
