import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  millisecondsInWeek,
} from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import type { Translate } from './messageTypes';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  shortWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { weekday: 'short', month: 'long', day: 'numeric' },
  longWithYear: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  monthAndYear: { year: 'numeric', month: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type DurationUnit = 'seconds' | 'minutes' | 'hours' | 'days';

/** Every `time` is in epoch milliseconds. */
export interface DateFormatters {
  /** Without `style`: "Jun 12", with the year when it is not the current one. */
  formatDate(time: number, style?: DateStyle): string;
  /** "Today", "Yesterday" or "Sat, June 12". */
  formatDay(time: number): string;
  /** "2:10 PM". */
  formatTime(time: number): string;
  /** "just now", "5 min ago" or "in 6 days". A time more than a week ago gives its date. */
  formatRelativeTime(time: number): string;
  /** "20 seconds" or "3 hours": rounded to the largest unit. */
  formatDuration(durationMs: number): string;
}

function roundDuration(durationMs: number): { unit: DurationUnit; count: number } {
  const seconds = Math.round(durationMs / millisecondsInSecond);
  if (seconds < 60) {
    return { unit: 'seconds', count: Math.max(seconds, 1) };
  }
  const minutes = Math.round(durationMs / millisecondsInMinute);
  if (minutes < 60) {
    return { unit: 'minutes', count: minutes };
  }
  const hours = Math.round(durationMs / millisecondsInHour);
  if (hours < 24) {
    return { unit: 'hours', count: hours };
  }
  return { unit: 'days', count: Math.round(durationMs / millisecondsInDay) };
}

/** Hermes has no `Intl.RelativeTimeFormat`, so relative times and durations are messages. */
export function createDateFormatters(
  languageTag: string,
  t: Translate,
  getTime: () => number,
): DateFormatters {
  const formatsByStyle: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(
    time: number,
    style: DateStyle = isSameYear(time, getTime()) ? 'short' : 'shortWithYear',
  ): string {
    formatsByStyle[style] ??= new Intl.DateTimeFormat(languageTag, DATE_STYLES[style]);
    return formatsByStyle[style].format(time);
  }

  return {
    formatDate,
    formatTime: (time) => formatDate(time, 'time'),

    formatDay(time) {
      switch (differenceInCalendarDays(getTime(), time)) {
        case 0:
          return t('common.today');
        case 1:
          return t('common.yesterday');
        default:
          return formatDate(time, isSameYear(time, getTime()) ? 'long' : 'longWithYear');
      }
    },

    formatRelativeTime(time) {
      const elapsedMs = getTime() - time;
      if (elapsedMs > millisecondsInWeek) {
        return formatDate(time);
      }
      const { unit, count } = roundDuration(Math.abs(elapsedMs));
      if (unit === 'seconds') {
        return t('common.justNow');
      }
      return t(elapsedMs > 0 ? `common.timeAgo.${unit}` : `common.timeUntil.${unit}`, { count });
    },

    formatDuration(durationMs) {
      const { unit, count } = roundDuration(durationMs);
      return t(`common.duration.${unit}`, { count });
    },
  };
}
