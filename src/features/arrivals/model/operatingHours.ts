import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { getCurrentHours, type Timetable } from '../../../entities/route/model/timetable';
import { t } from '../../../shared/i18n/translate';
import { getSingaporeTime } from '../../../shared/utils/singaporeTime';

/** Formats without a `Date`, which would apply the device's time zone. */
function formatBusTime(busMinute: number): string {
  const hour = Math.floor((busMinute % minutesInDay) / minutesInHour);
  const time = `${hour % 12 || 12}:${String(busMinute % minutesInHour).padStart(2, '0')}`;
  return t(hour < 12 ? 'serviceRoute.morningTime' : 'serviceRoute.eveningTime', { time });
}

/** "Today 6:15 am to 11:50 pm", for the day that it is in Singapore at `nowMs`. */
export function formatTodaysHours(timetable: Timetable, nowMs: number): string {
  const hours = getCurrentHours(timetable, getSingaporeTime(nowMs));
  if (!hours) return t('serviceRoute.noServiceToday');
  const firstBus = formatBusTime(hours[0]);
  const lastBus = formatBusTime(hours[1]);
  if (hours[0] === hours[1]) return t('serviceRoute.singleTrip', { time: firstBus });
  return t('serviceRoute.hours', { firstBus, lastBus });
}
