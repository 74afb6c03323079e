import { titleSchema } from '@shortroll/contract';
import { useState } from 'react';

import { getInputErrorMessage, useTranslation } from '@/i18n';

export interface TitleInput {
  title: string;
  hasChanges: boolean;
  /** A blank title is reported only after `validateTitle`, and other errors while typing. */
  errorMessage: string | null;
  setTitle(title: string): void;
  /** Returns whether the title is valid. */
  validateTitle(): boolean;
  resetTitle(): void;
}

/** The title follows `defaultTitle` until the user types. */
export function useTitleInput(defaultTitle: string): TitleInput {
  const { t } = useTranslation();
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const [isValidated, setIsValidated] = useState(false);
  const title = typedTitle ?? defaultTitle;
  const errorMessage = getInputErrorMessage(t, titleSchema, title);

  return {
    title,
    hasChanges: title !== defaultTitle,
    errorMessage: isValidated || title.trim() !== '' ? errorMessage : null,
    setTitle: setTypedTitle,
    validateTitle() {
      setIsValidated(true);
      return errorMessage === null;
    },
    resetTitle() {
      setTypedTitle(null);
      setIsValidated(false);
    },
  };
}
