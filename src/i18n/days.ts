import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

/** The calendar day of a moment where the device is, as `yyyy-MM-dd`. */
export function dayOf(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** The start of a calendar day where the device is. */
export function dateOfDay(day: string): Date {
  return parseISO(day);
}

export function formatDay(day: string): string {
  return format(dateOfDay(day), 'd MMM yyyy');
}

export function formatShortDay(day: string): string {
  return format(dateOfDay(day), 'd MMM');
}
