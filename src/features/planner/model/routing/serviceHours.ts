import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { isOperatingAt, type Timetable } from '../../../../entities/route/model/timetable';
import { getSingaporeTime, type SingaporeTime } from '../../../../shared/utils/singaporeTime';

const MORNING_MINUTE_OF_DAY = 7 * 60;

/** Whether `timetable` has service a whole number of `minutes` after departure. */
export type OperatingCheck = (timetable: Timetable, minutes: number) => boolean;

export function createOperatingCheck(departureMs: number): OperatingCheck {
  // A search makes thousands of checks over about a hundred distinct minutes.
  const timesByMinutes: SingaporeTime[] = [];
  return (timetable, minutes) => {
    timesByMinutes[minutes] ??= getSingaporeTime(departureMs + minutes * millisecondsInMinute);
    return isOperatingAt(timetable, timesByMinutes[minutes]);
  };
}

/** The first 07:00 in Singapore after `epochMs`. */
export function getNextMorningMs(epochMs: number): number {
  const { minuteOfDay } = getSingaporeTime(epochMs);
  const dayOffset = minuteOfDay < MORNING_MINUTE_OF_DAY ? 0 : 1;
  const delayMinutes = dayOffset * minutesInDay + MORNING_MINUTE_OF_DAY - minuteOfDay;
  return (Math.floor(epochMs / millisecondsInMinute) + delayMinutes) * millisecondsInMinute;
}
