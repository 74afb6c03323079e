import { MAX_PHOTOS_PER_PROJECT } from '@shortroll/contract';
import type { ReactNode } from 'react';

import { OriginalsCaption } from '@/components/photo/OriginalsCaption';
import { Button, Notice, type ButtonProps } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';

interface PhotoPickerFooterProps extends ButtonProps {
  isLimitReached: boolean;
}

export function PhotoPickerFooter({
  isLimitReached,
  ...buttonProps
}: PhotoPickerFooterProps): ReactNode {
  const { t } = useTranslation();
  const limitMessage = t('library.limit.message', { limit: MAX_PHOTOS_PER_PROJECT });
  useAnnouncement(isLimitReached ? limitMessage : null);

  return (
    <>
      {isLimitReached && (
        <Notice tone="warning" title={t('library.limit.title')} message={limitMessage} />
      )}
      <Button {...buttonProps} />
      <OriginalsCaption />
    </>
  );
}
