import type { ReactNode } from 'react';

import { TopBar } from '@/components/ui';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';

export function ExportTopBar({ onBack }: { onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  const projectTitle = useProjectState((state) => state.project.title);
  return <TopBar title={t('export.title')} subtitle={projectTitle} onBack={onBack} />;
}
