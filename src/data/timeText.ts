import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const MINUTES_PER_HOUR = 60;

/** Returns "Today", "Yesterday", "4 Jan" or "4 Jan 2025". */
export function formatDay(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

export function formatClockTime(time: number): string {
  return format(time, 'HH:mm');
}

function formatDayAndTime(time: number, now: number): string {
  return `${formatDay(time, now)} ${formatClockTime(time)}`;
}

/** Returns "Just now", "2 min ago", "Today 08:12" or the day. */
export function formatEditTime(time: number, now: number): string {
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount === 0) return 'Just now';
  if (minuteCount > 0 && minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min ago`;
  return differenceInCalendarDays(now, time) === 0 ? formatDayAndTime(time, now) : formatDay(time, now);
}

/** Returns text such as "4 January 2027 at 08:12". */
export function formatFullTime(time: number): string {
  return format(time, "d MMMM yyyy 'at' HH:mm");
}
