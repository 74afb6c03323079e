import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import { useTranslation } from '@/i18n';

import { describeSuggestion, type SuggestionFields } from './describeSuggestion';

export function SuggestionBadge(props: SuggestionFields): ReactNode {
  const label = describeSuggestion(useTranslation().t, props);
  return label !== null && <Badge icon="sparkles" iconColor="accentText" label={label} />;
}
