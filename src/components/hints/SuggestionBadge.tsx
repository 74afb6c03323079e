import { HINT_REASONS } from '@shortroll/analysis';
import type { AiSuggestion } from '@shortroll/contract';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface SuggestionBadgeProps {
  suggestion: AiSuggestion | null;
  /** A `HintReason`. An unknown code, sent by a newer version of the app, is omitted. */
  reason: string | null;
}

/** Renders nothing when there is neither a suggestion nor a reason. */
export function SuggestionBadge({ suggestion, reason }: SuggestionBadgeProps): ReactNode {
  const { t } = useTranslation();
  const knownReason = HINT_REASONS.find((hintReason) => hintReason === reason);
  if (suggestion === null || (suggestion === 'none' && !knownReason)) {
    return null;
  }
  const suggestionLabel = t(`hints.suggestion.${suggestion}`);
  return (
    <Badge
      icon="sparkles"
      iconColor="accentText"
      label={
        knownReason ? `${suggestionLabel} · ${t(`hints.reasons.${knownReason}`)}` : suggestionLabel
      }
    />
  );
}
