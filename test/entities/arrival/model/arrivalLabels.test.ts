import { getArrivalLabel } from '../../../../src/entities/arrival/model/arrivalLabel';
import { arrivalReplySchema } from '../../../../src/entities/arrival/model/arrivalReply';
import { buildArrivalRows } from '../../../../src/entities/arrival/model/arrivalRows';
import { createBus, createService } from '../../../fakes/ltaReplies';
import { SAMPLE_NETWORK, WEEKDAY_NOON_MS } from '../../../fakes/sampleNetwork';

jest.useFakeTimers({ now: WEEKDAY_NOON_MS });

function buildLabels(services, { stopCode = '01012', ageMs = 0 } = {}) {
  const arrivals = {
    services: arrivalReplySchema.parse({ Services: services }),
    fetchedAtMs: Date.now(),
  };
  return buildArrivalRows({
    network: SAMPLE_NETWORK,
    stopCode,
    arrivals,
    nowMs: Date.now() + ageMs,
  }).map(getArrivalLabel);
}

function getBus190Label(buses, options = {}) {
  return buildLabels([createService('190', ...buses)], options).at(-1);
}

describe('rows', () => {
  it('cover every boardable service and those only in the reply, in natural order', () => {
    const labels = buildLabels([
      createService('175', createBus(4)),
      createService('2', createBus(1)),
    ]);

    expect(labels.map((label) => label.split(',')[0])).toEqual([
      'Bus 2',
      'Bus 12',
      'Bus 12 E',
      'Bus 175',
      'Bus 190',
    ]);
  });

  it('leave out a service that ends at the stop', () => {
    expect(buildLabels([], { stopCode: '44009' })).toEqual([expect.stringMatching(/^Bus 61 M/)]);
  });

  it('match a suffix whatever its case', () => {
    const labels = buildLabels([createService('12E', createBus(4))]);

    expect(labels.filter((label) => label.startsWith('Bus 12 E'))).toEqual([
      expect.stringContaining('4 minutes'),
    ]);
  });

  it('tell a service’s two directions apart by destination', () => {
    const services = [
      createService('12', createBus(2, { DestinationCode: '10499' })),
      createService('12', createBus(9, { DestinationCode: '77009' })),
    ];

    expect(buildLabels(services, { stopCode: '01112' }).slice(0, 2)).toEqual([
      'Bus 12, arriving in 9 minutes. To Pasir Ris Interchange.',
      'Bus 12, arriving in 2 minutes. To Kampong Bahru Terminal.',
    ]);
  });

  it('skip a malformed entry', () => {
    expect(
      buildLabels([null, { ServiceNo: 5 }, createService('190', createBus(3))]).at(-1),
    ).toMatch(/3 minutes/);
  });
});

describe('a label', () => {
  it('gives the specified sentence, then the destination, deck and later buses', () => {
    const buses = [
      createBus(3, { Feature: 'WAB', Load: 'SEA', Type: 'DD', Monitored: 1 }),
      createBus(11),
      createBus(24),
    ];

    expect(getBus190Label(buses)).toBe(
      'Bus 190, arriving in 3 minutes, wheelchair accessible, seats available. To Choa Chu Kang Interchange. Double deck. Then 11 and 24 minutes.',
    );
  });

  it.each([
    [-4.4, 'Arriving'],
    [0.49, 'Arriving'],
    [0.5, 'arriving in 1 minute'],
    [1.5, 'arriving in 2 minutes'],
  ])('speaks a fresh estimate of %d minutes as "%s"', (minutes, expectedText) => {
    expect(getBus190Label([createBus(minutes)])).toContain(`Bus 190, ${expectedText}.`);
  });

  it('gives a scheduled bus as approximate, with no load', () => {
    expect(getBus190Label([createBus(8, { Monitored: 0, Load: 'SEA' })])).toMatch(
      /^Bus 190, arriving in about 8 minutes\./,
    );
  });

  it('gives a warning that applies to every bus once', () => {
    const buses = [3, 9].map((minutes) => createBus(minutes, { DestinationCode: '01112' }));

    expect(getBus190Label(buses)).toMatch(/9 minutes\. Each bus ends at Opposite Bugis Station\.$/);
  });

  it('names the turning point of a loop', () => {
    expect(buildLabels([], { stopCode: '01013' }).at(-1)).toContain(
      'Loop via Choa Chu Kang Interchange',
    );
  });

  it('uses a later slot when the first is blank', () => {
    expect(getBus190Label([undefined, createBus(8)])).toMatch(/^Bus 190, arriving in 8 minutes\./);
  });

  it.each([
    [{ DestinationCode: '01112' }, 'Second bus ends at Opposite Bugis Station.'],
    [{ DestinationCode: '02099' }, 'Second bus ends at another stop.'],
    [
      { VisitNumber: '2', DestinationCode: '44009' },
      'Second bus is on its second visit, heading back to Choa Chu Kang Interchange.',
    ],
    [{ VisitNumber: '2' }, 'Second bus is on its second visit here.'],
  ])('warns about a bus with %j', (fields, expectedWarning) => {
    expect(
      getBus190Label([createBus(3, { DestinationCode: '44009' }), createBus(9, fields)]),
    ).toContain(`9 minutes. ${expectedWarning}`);
  });
});

describe('a service with no estimates', () => {
  it('has "No estimate" within its hours', () => {
    expect(getBus190Label([])).toMatch(/^Bus 190, No estimate\./);
  });

  it('is "Not in operation" outside its hours', () => {
    expect(buildLabels([])[2]).toMatch(/^Bus 12 E, Not in operation\./);
  });

  it('is never "Not in operation" on the evidence of an old reply', () => {
    expect(buildLabels([], { ageMs: 61_000 })[2]).toMatch(/^Bus 12 E, No estimate\./);
  });
});

describe('an old reply', () => {
  it('keeps counting down and ends with its age', () => {
    expect(getBus190Label([createBus(10)], { ageMs: 240_000 })).toMatch(
      /in 6 minutes\..* Last updated 4 minutes ago\.$/,
    );
  });

  it('drops a bus that was due over a minute ago', () => {
    expect(getBus190Label([createBus(1)], { ageMs: 121_000 })).toMatch(/^Bus 190, No estimate\./);
  });
});

it.each(['', null, {}])('reads the body %j as a reply with no services', (body) => {
  expect(arrivalReplySchema.parse(body)).toEqual([]);
});
