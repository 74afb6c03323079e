import { previousSaturday } from 'date-fns/previousSaturday';
import { previousSunday } from 'date-fns/previousSunday';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { LibraryAsset } from '@/platform';

/** Both days are included. Each is a local midnight in epoch milliseconds. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export const DAY_RANGE_PRESETS = [
  'anyDate',
  'today',
  'yesterday',
  'lastWeekend',
  'last7Days',
  'last30Days',
] as const;

type DayRangePreset = (typeof DAY_RANGE_PRESETS)[number];

function createDayRange(firstTime: Date | number, lastTime: Date | number): DayRange {
  return { firstDay: startOfDay(firstTime).getTime(), lastDay: startOfDay(lastTime).getTime() };
}

export function getPresetRanges(currentTime: number): Record<DayRangePreset, DayRange | null> {
  const yesterday = subDays(currentTime, 1);
  const lastSunday = previousSunday(currentTime);
  return {
    anyDate: null,
    today: createDayRange(currentTime, currentTime),
    yesterday: createDayRange(yesterday, yesterday),
    lastWeekend: createDayRange(previousSaturday(lastSunday), lastSunday),
    last7Days: createDayRange(subDays(currentTime, 6), currentTime),
    last30Days: createDayRange(subDays(currentTime, 29), currentTime),
  };
}

/** A press on `day` extends a one-day `range` in either direction, and restarts any other. */
export function selectRangeDay(range: DayRange | null, day: number): DayRange {
  if (range && range.firstDay === range.lastDay) {
    return createDayRange(Math.min(range.firstDay, day), Math.max(range.lastDay, day));
  }
  return createDayRange(day, day);
}

/** Returns null when none of `assets` has a capture time. */
export function getCaptureRange(assets: readonly LibraryAsset[]): DayRange | null {
  const times = assets.flatMap(({ takenAt }) => takenAt ?? []);
  return times.length === 0 ? null : createDayRange(Math.min(...times), Math.max(...times));
}
