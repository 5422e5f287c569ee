import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** The time for today, and otherwise the day: "9:41", "5 Jan", "30 Dec 2025". */
export function formatShortDate(timeMs: number): string {
  if (isToday(timeMs)) return timeFormat.format(timeMs);
  return format(timeMs, isThisYear(timeMs) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today, 9:41" or "5 Jan, 9:41". */
export function formatDateAndTime(timeMs: number): string {
  return `${isToday(timeMs) ? 'Today' : formatShortDate(timeMs)}, ${timeFormat.format(timeMs)}`;
}
