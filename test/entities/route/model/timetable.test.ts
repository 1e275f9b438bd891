import { parseTimetable } from '../../../../src/entities/network/model/ltaRows';
import { isOperatingAt } from '../../../../src/entities/route/model/timetable';
import { getSingaporeTime } from '../../../../src/shared/utils/singaporeTime';
import { createRouteRows } from '../../../fakes/sampleNetwork';

// These services run from Monday to Saturday. 17 January 2027 is a Sunday.
it.each([
  ['0600', '2300', '2027-01-13T05:59+08:00', false],
  ['0600', '2300', '2027-01-13T06:00+08:00', true],
  ['0600', '2300', '2027-01-12T22:00Z', true],
  ['0600', '2300', '2027-01-17T12:00+08:00', false],
  ['0600', '2400', '2027-01-14T00:00+08:00', true],
  ['0600', '0030', '2027-01-17T00:20+08:00', true],
  ['0600', '0030', '2027-01-18T00:20+08:00', false],
  ['0600', '0030', '2027-01-13T00:31+08:00', false],
  ['2400', '0030', '2027-01-13T00:10+08:00', true],
  ['0005', '0030', '2027-01-17T00:10+08:00', true],
])('a service with hours %s to %s operates at %s: %s', (firstBus, lastBus, time, expected) => {
  const [row] = createRouteRows('2', ['01012'], { firstBus, lastBus });

  expect(isOperatingAt(parseTimetable(row), getSingaporeTime(Date.parse(time)))).toBe(expected);
});
