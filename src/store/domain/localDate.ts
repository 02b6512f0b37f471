import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`, with no time zone. */
export type LocalDate = string;

export function getLocalDate(instant: Date | number): LocalDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(localDate)` returns UTC midnight, which is the previous day west of UTC. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Formats as "7 Jan 2027", which no region reads as another date. */
export function formatLocalDate(localDate: LocalDate): string {
  return format(parseLocalDate(localDate), 'd MMM yyyy');
}

export function formatRelativeDay(timestamp: number, now: number): string {
  return (
    ['Today', 'Yesterday'][differenceInCalendarDays(now, timestamp)] ??
    formatLocalDate(getLocalDate(timestamp))
  );
}
