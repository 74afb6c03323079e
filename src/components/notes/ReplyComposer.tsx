import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { DiscardDraftDialog } from './DiscardDraftDialog';
import { NoteComposer } from './NoteComposer';

interface ReplyComposerProps {
  /** The draft is kept when this rejects. */
  onSend: (text: string) => Promise<unknown>;
  autoFocus?: boolean;
}

export function ReplyComposer({ onSend, autoFocus }: ReplyComposerProps): ReactNode {
  const [text, setText] = useState('');
  const guard = useDiscardGuard(text.trim() !== '');
  const { runAction: sendReply } = useAsyncAction(async () => {
    await onSend(text);
    setText('');
    Keyboard.dismiss();
  });

  return (
    <>
      <NoteComposer text={text} onChangeText={setText} onSubmit={sendReply} autoFocus={autoFocus} />
      <DiscardDraftDialog
        isOpen={guard.isConfirming}
        onConfirm={guard.confirmDiscard}
        onCancel={guard.cancelDiscard}
      />
    </>
  );
}
