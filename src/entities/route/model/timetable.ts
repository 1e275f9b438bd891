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
function getOperatingHours(timetable: Timetable, dayOfWeek: number): OperatingHours | null {
  if (dayOfWeek === SUNDAY) return timetable.sunday;
  return dayOfWeek === SATURDAY ? timetable.saturday : timetable.weekday;
}

function containsMinute(hours: OperatingHours | null, minute: number): boolean {
  return hours !== null && minute >= hours[0] && minute <= hours[1];
}

/** Yesterday's hours, if they run past midnight and include `time`. */
function getOvernightHours(timetable: Timetable, time: SingaporeTime): OperatingHours | null {
  const hours = getOperatingHours(timetable, (time.dayOfWeek + 6) % 7);
  return containsMinute(hours, time.minuteOfDay + minutesInDay) ? hours : null;
}

/** Today's hours, or yesterday's until its last bus has gone. */
export function getCurrentHours(timetable: Timetable, time: SingaporeTime): OperatingHours | null {
  return getOvernightHours(timetable, time) ?? getOperatingHours(timetable, time.dayOfWeek);
}

export function isOperatingAt(timetable: Timetable, time: SingaporeTime): boolean {
  const todaysHours = getOperatingHours(timetable, time.dayOfWeek);
  return (
    containsMinute(todaysHours, time.minuteOfDay) || getOvernightHours(timetable, time) !== null
  );
}
