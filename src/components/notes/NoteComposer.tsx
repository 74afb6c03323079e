import { getInputIssue, MAX_NOTE_LENGTH, noteTextSchema } from '@shortroll/contract';
import type { ReactNode } from 'react';

import { IconButton, TextField } from '@/components/ui';
import { getInputErrorMessage, useTranslation } from '@/i18n';

interface NoteComposerProps {
  text: string;
  onChangeText: (text: string) => void;
  /** Called only when `text` is valid. */
  onSubmit: () => void;
  autoFocus?: boolean;
}

export function NoteComposer({
  text,
  onChangeText,
  onSubmit,
  autoFocus = false,
}: NoteComposerProps): ReactNode {
  const { t } = useTranslation();
  const issue = getInputIssue(noteTextSchema, text);

  return (
    <TextField
      label={t('notes.inputLabel')}
      value={text}
      onChangeText={onChangeText}
      characterLimit={MAX_NOTE_LENGTH}
      errorMessage={issue === 'required' ? null : getInputErrorMessage(t, noteTextSchema, text)}
      multiline
      autoFocus={autoFocus}
      trailing={
        <IconButton
          icon="arrow-up"
          label={t('notes.send')}
          color="onAccent"
          background="accent"
          isDisabled={issue !== null}
          onPress={onSubmit}
        />
      }
    />
  );
}
