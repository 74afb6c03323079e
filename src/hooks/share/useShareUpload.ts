import { useStore } from 'zustand';

import { getErrorMessage, useTranslation } from '@/i18n';
import { isUploadInterrupted } from '@/services/sharing/uploadQueue';

import { useAccount } from '../account/useAccount';
import type { AsyncAction } from '../useAsyncAction';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useShareAction } from './useShareAction';

interface ShareUpload {
  isInterrupted: boolean;
  /** Why the upload is interrupted, when that is known. */
  interruptionMessage: string | null;
  canResume: boolean;
  resume: AsyncAction;
  cancellation: AsyncAction;
}

/** For a share that still lacks previews or its activation. */
export function useShareUpload(projectId: string): ShareUpload {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const upload = useStore(sharing.uploadStore, (uploads) => uploads[projectId]);
  const resume = useShareAction(async () => void sharing.resumeUpload(projectId));
  const cancellation = useShareAction(() => sharing.cancelUpload(projectId));
  const isInterrupted = isUploadInterrupted(upload);

  function getInterruptionMessage(): string | null {
    if (!account) {
      return t('share.upload.signedOut');
    }
    if (!isOnline) {
      return t('share.upload.offline');
    }
    return upload?.status === 'failed' ? getErrorMessage(t, upload.error) : null;
  }

  return {
    isInterrupted,
    interruptionMessage: isInterrupted ? getInterruptionMessage() : null,
    canResume: isOnline && !cancellation.isPending,
    resume,
    cancellation,
  };
}
