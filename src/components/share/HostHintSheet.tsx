import { hostHintSchema, MAX_HOST_HINT_LENGTH } from '@shortroll/contract';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PhotoFrame } from '@/components/photo/PhotoFrame';
import { Button, FormSheet, TextField } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProjectState } from '@/hooks/useProjectStore';
import { useServices } from '@/hooks/useServices';
import { getInputErrorMessage, useTranslation } from '@/i18n';
import { getPhoto } from '@/store/projectStore';

/** Leaves room for the field and the button above the keyboard. */
const PHOTO_HEIGHT_FRACTION = 0.18;

interface HostHintSheetProps {
  /** Null closes the sheet. */
  photoId: string | null;
  onClose: () => void;
}

export function HostHintSheet({ photoId, onClose }: HostHintSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const windowHeight = useWindowDimensions().height;
  const projectId = useProjectState((state) => state.project.id);
  const storedHint = useProjectState((state) => (photoId ? getPhoto(state, photoId).hostHint : ''));
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? storedHint;
  const errorMessage = getInputErrorMessage(t, hostHintSchema, text);

  function closeSheet(): void {
    setDraft(null);
    onClose();
  }

  const { runAction: saveHint } = useAsyncAction(async (editedPhotoId: string) => {
    await sharing.setHostHint(projectId, editedPhotoId, text);
    closeSheet();
  });

  return (
    <FormSheet
      isOpen={photoId !== null}
      title={t('share.hints.editorTitle')}
      hasChanges={text !== storedHint}
      onClose={closeSheet}
    >
      {photoId !== null && (
        <>
          <PhotoFrame photoId={photoId} maxHeight={windowHeight * PHOTO_HEIGHT_FRACTION} />
          <TextField
            label={t('share.hints.inputLabel')}
            placeholder={t('share.hints.placeholder')}
            value={text}
            onChangeText={setDraft}
            characterLimit={MAX_HOST_HINT_LENGTH}
            errorMessage={errorMessage}
            multiline
            autoFocus
          />
          <Button
            label={t('common.save')}
            isDisabled={errorMessage !== null}
            onPress={() => saveHint(photoId)}
          />
        </>
      )}
    </FormSheet>
  );
}
