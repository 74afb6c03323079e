import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProjectState } from '@/hooks/useProjectStore';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

import { DiscardDraftDialog } from './DiscardDraftDialog';
import { NoteComposer } from './NoteComposer';

interface ReplyComposerProps {
  photoId: string;
  onSubmit: () => void;
}

export function ReplyComposer({ photoId, onSubmit }: ReplyComposerProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const projectId = useProjectState((state) => state.project.id);
  const [text, setText] = useState('');
  const guard = useDiscardGuard(text.trim() !== '');
  const { runAction: sendReply } = useAsyncAction(async () => {
    onSubmit();
    await sharing.addNote(projectId, photoId, text);
    setText('');
    Keyboard.dismiss();
  });

  return (
    <>
      <NoteComposer text={text} onChangeText={setText} onSubmit={sendReply} />
      <DiscardDraftDialog
        isOpen={guard.isConfirming}
        title={t('notes.discard.title')}
        onConfirm={guard.confirmDiscard}
        onCancel={guard.cancelDiscard}
      />
    </>
  );
}
