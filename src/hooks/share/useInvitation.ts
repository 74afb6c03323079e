import type { Share } from '@/database/shareRepository';
import { useTranslation } from '@/i18n';

import { useAsyncAction } from '../useAsyncAction';
import { useProjectState } from '../useProjectStore';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface InvitationActions {
  copyCode: () => void;
  copyLink: () => void;
  sendInvitation: () => void;
}

export function useInvitation({ code, link }: Share): InvitationActions {
  const { t } = useTranslation();
  const { clipboard, haptics, shareSheet } = useServices().platform;
  const title = useProjectState((state) => state.project.title);
  const showToast = useToast();

  const { runAction: copyText } = useAsyncAction(async (text: string, message: string) => {
    await clipboard.setText(text);
    haptics.playEffect('success');
    showToast({ message, tone: 'success' });
  });
  const { runAction: sendInvitation } = useAsyncAction(() =>
    shareSheet.shareText(t('share.active.invitation', { title, link, code })),
  );

  return {
    copyCode: () => void copyText(code, t('share.active.codeCopied')),
    copyLink: () => void copyText(link, t('share.active.linkCopied')),
    sendInvitation,
  };
}
