import { formatAccessCode } from '@shortroll/contract';

import { useTranslation } from '@/i18n';

import { useAsyncAction } from '../useAsyncAction';
import { useCopyText } from '../useCopyText';
import { useServices } from '../useServices';

interface AccessCodeActions {
  copyCode: () => void;
  shareCode: () => void;
}

export function useAccessCodeActions(accessCode: string): AccessCodeActions {
  const { t } = useTranslation();
  const { shareSheet } = useServices().platform;
  const copyText = useCopyText();
  const code = formatAccessCode(accessCode);
  const { runAction: shareCode } = useAsyncAction(() =>
    shareSheet.shareText(t('pro.holder.shareMessage', { code })),
  );

  return { shareCode, copyCode: () => copyText(code, t('pro.holder.codeCopied')) };
}
