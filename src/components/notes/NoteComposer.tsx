import { getInputIssue, MAX_NOTE_LENGTH, noteTextSchema } from '@shortroll/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, TextField } from '@/components/ui';
import { getInputErrorMessage, useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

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
    <View style={styles.composer}>
      <TextField
        label={t('notes.inputLabel')}
        value={text}
        onChangeText={onChangeText}
        characterLimit={MAX_NOTE_LENGTH}
        errorMessage={issue === 'required' ? null : getInputErrorMessage(t, noteTextSchema, text)}
        multiline
        minLineCount={2}
        autoFocus={autoFocus}
        style={styles.field}
      />
      <IconButton
        icon="arrow-up"
        label={t('notes.send')}
        color={issue === null ? 'onAccent' : 'text'}
        background={issue === null ? 'accent' : 'fill'}
        isDisabled={issue !== null}
        onPress={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
});
