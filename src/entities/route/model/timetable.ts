import { minutesInDay } from 'date-fns/constants';
import type { SingaporeTime } from '../../../shared/utils/singaporeTime';

/**
 * First and last bus in minutes after the midnight that starts the timetable's day. A time past
 * the next midnight is 1440 or more.
 */
export type OperatingHours = readonly [firstBusMinute: number, lastBusMinute: number];

/** A service's hours at one stop. Null means no service on that kind of day. */
export interface Timetable {
  weekday: OperatingHours | null;
  saturday: OperatingHours | null;
  sunday: OperatingHours | null;
}

const SUNDAY = 0;
const SATURDAY = 6;

/** Public holidays are not known, so they use the hours of their day of the week. */
export function getOperatingHours(timetable: Timetable, dayOfWeek: number): OperatingHours | null {
  if (dayOfWeek === SUNDAY) return timetable.sunday;
  return dayOfWeek === SATURDAY ? timetable.saturday : timetable.weekday;
}

function containsMinute(hours: OperatingHours | null, minute: number): boolean {
  return hours !== null && minute >= hours[0] && minute <= hours[1];
}

/** Whether `time` is within today's hours, or within yesterday's hours that run past midnight. */
export function isOperatingAt(timetable: Timetable, time: SingaporeTime): boolean {
  const { dayOfWeek, minuteOfDay } = time;
  const previousDayOfWeek = (dayOfWeek + 6) % 7;
  return (
    containsMinute(getOperatingHours(timetable, dayOfWeek), minuteOfDay) ||
    containsMinute(getOperatingHours(timetable, previousDayOfWeek), minuteOfDay + minutesInDay)
  );
}
