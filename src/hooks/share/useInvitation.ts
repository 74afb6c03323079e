import type { Share } from '@/database/shareRepository';
import { useTranslation } from '@/i18n';

import { useAsyncAction } from '../useAsyncAction';
import { useCopyText } from '../useCopyText';
import { useProjectState } from '../useProjectStore';
import { useServices } from '../useServices';

interface InvitationActions {
  copyCode: () => void;
  copyLink: () => void;
  sendInvitation: () => void;
}

export function useInvitation({ code, link }: Share): InvitationActions {
  const { t } = useTranslation();
  const { shareSheet } = useServices().platform;
  const title = useProjectState((state) => state.project.title);
  const copyText = useCopyText();
  const { runAction: sendInvitation } = useAsyncAction(() =>
    shareSheet.shareText(t('share.active.invitation', { title, link, code })),
  );

  return {
    copyCode: () => copyText(code, t('share.active.codeCopied')),
    copyLink: () => copyText(link, t('share.active.linkCopied')),
    sendInvitation,
  };
}
