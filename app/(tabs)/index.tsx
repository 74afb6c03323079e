import type { ReactNode } from 'react';

import { Screen, TabHeader } from '@/components/ui';
import { useTranslation } from '@/i18n';

export default function ProjectsRoute(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.projects')} />}>{null}</Screen>;
}
