import { useTranslation } from '@/i18n';

import { useCopyText } from './useCopyText';
import { useServices } from './useServices';

interface SupportEmail {
  contactSupport: () => void;
  /** The ids tell the operator which photo and notes the report is about. */
  reportContent: (photo?: { shareId: string; photoId: string }) => void;
}

/** Opens a draft in the user's mail app, or copies the address when there is none. */
export function useSupportEmail(): SupportEmail {
  const { t } = useTranslation();
  const { platform } = useServices();
  const { appVersion, supportEmail: email } = platform;
  const copyText = useCopyText();

  function openDraft(subject: string, prompt: string, details: string[]): void {
    const lines = [prompt, '', '', t('settings.version', { version: appVersion }), ...details];
    const body = encodeURIComponent(lines.join('\r\n'));
    platform
      .openUrl(`mailto:${email}?subject=${encodeURIComponent(subject)}&body=${body}`)
      .catch(() => copyText(email, t('settings.support.noMailApp', { email })));
  }

  return {
    contactSupport: () => openDraft(t('settings.support.contactSubject'), '', []),
    reportContent(photo) {
      const details = photo ? [`shareId ${photo.shareId}`, `photoId ${photo.photoId}`] : [];
      openDraft(t('settings.support.reportSubject'), t('settings.support.reportPrompt'), details);
    },
  };
}
