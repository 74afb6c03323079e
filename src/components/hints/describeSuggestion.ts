import { HINT_REASONS } from '@shortroll/analysis';
import type { AiSuggestion } from '@shortroll/contract';

import type { Translate } from '@/i18n';

export interface SuggestionFields {
  suggestion: AiSuggestion | null;
  /** A `HintReason`. An unknown code, sent by a newer version of the app, is omitted. */
  reason: string | null;
}

/** Returns null when there is neither a suggestion nor a reason. */
export function describeSuggestion(
  t: Translate,
  { suggestion, reason }: SuggestionFields,
): string | null {
  const knownReason = HINT_REASONS.find((hintReason) => hintReason === reason);
  if (suggestion === null || (suggestion === 'none' && !knownReason)) {
    return null;
  }
  const label = t(`hints.suggestion.${suggestion}`);
  return knownReason ? `${label} · ${t(`hints.reasons.${knownReason}`)}` : label;
}
