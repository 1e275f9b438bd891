import { formatTodaysHours } from '../../../../src/features/arrivals/model/operatingHours';

const TIMETABLE = { weekday: [725, 725], saturday: [360, 1470], sunday: null };

it.each([
  ['a Friday', '2027-01-15T08:00+08:00', 'Today at 12:05\u00A0pm only'],
  ['a Saturday', '2027-01-16T08:00+08:00', 'Today 6:00\u00A0am to 12:30\u00A0am'],
  [
    'a Sunday before Saturday’s last bus',
    '2027-01-17T00:10+08:00',
    'Today 6:00\u00A0am to 12:30\u00A0am',
  ],
  ['a Sunday', '2027-01-17T08:00+08:00', 'No buses today'],
])('gives the hours on %s', (_description, time, expectedText) => {
  expect(formatTodaysHours(TIMETABLE, Date.parse(time))).toBe(expectedText);
});
