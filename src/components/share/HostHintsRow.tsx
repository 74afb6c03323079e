import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import type { PhotoScope } from '@/services/sharing/photoScopes';
import { getPhoto } from '@/store/projectStore';

interface HostHintsRowProps {
  photoIds: readonly string[];
  /** Set before the share exists. Without it, the hints screen lists the share's photos. */
  scope?: PhotoScope;
}

export function HostHintsRow({ photoIds, scope }: HostHintsRowProps): ReactNode {
  const { t, formatNumber } = useTranslation();
  const router = useRouter();
  const projectId = useProjectState((state) => state.project.id);
  const hintCount = useProjectState(
    (state) => photoIds.filter((photoId) => getPhoto(state, photoId).hostHint !== '').length,
  );

  return (
    <Row
      icon="chatbox-ellipses-outline"
      label={t('share.hints.title')}
      value={hintCount === 0 ? t('share.hints.none') : formatNumber(hintCount)}
      hasChevron
      onPress={() =>
        router.navigate({
          pathname: '/projects/[projectId]/share/hints',
          params: { projectId, scope },
        })
      }
    />
  );
}
