import { millisecondsInHour } from 'date-fns/constants';

/** Singapore has no daylight saving time, so a fixed offset is exact. */
const UTC_OFFSET_MS = 8 * millisecondsInHour;

export interface SingaporeTime {
  /** 0 is Sunday. */
  dayOfWeek: number;
  minuteOfDay: number;
}

/** The wall-clock time in Singapore at `epochMs`, whatever the device's time zone. */
export function getSingaporeTime(epochMs: number): SingaporeTime {
  const shiftedDate = new Date(epochMs + UTC_OFFSET_MS);
  return {
    dayOfWeek: shiftedDate.getUTCDay(),
    minuteOfDay: shiftedDate.getUTCHours() * 60 + shiftedDate.getUTCMinutes(),
  };
}
