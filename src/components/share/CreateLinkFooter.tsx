import type { ReactNode } from 'react';

import { OriginalsCaption } from '@/components/photo/OriginalsCaption';
import { Button, Notice } from '@/components/ui';
import { useShareAction } from '@/hooks/share/useShareAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import type { ShareOptions } from '@/services/sharing/shareLifecycle';

interface CreateLinkFooterProps {
  projectId: string;
  options: ShareOptions;
}

export function CreateLinkFooter({ projectId, options }: CreateLinkFooterProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const { runAction, isPending, errorMessage } = useShareAction(
    () => sharing.startShare(projectId, options),
    { errorDisplay: 'inline' },
  );

  return (
    <>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('share.setup.offline')} />
      )}
      {isOnline && errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        icon="link"
        label={t(isPending ? 'share.setup.submitting' : 'share.setup.submit')}
        isLoading={isPending}
        isDisabled={!isOnline || options.photoIds.length === 0}
        onPress={runAction}
      />
      <OriginalsCaption />
    </>
  );
}
