import type { DayRange } from '@/services/projects/dayRange';

import type { DateFormatters } from './dateFormatters';

/** Hermes has no `Intl.DateTimeFormat.prototype.formatRange`. */
export function formatDayRange(
  { formatDate }: DateFormatters,
  { firstDay, lastDay }: DayRange,
): string {
  return firstDay === lastDay
    ? formatDate(firstDay)
    : `${formatDate(firstDay)} – ${formatDate(lastDay)}`;
}
