import {
  dropExpiredAnnouncements,
  isRepeatSuppressed,
  removeAnnouncement,
  setAnnouncementStart,
  type Announcement,
} from '../../../../src/features/detection/model/announcementLog';

function createAnnouncement(
  serviceNo: string,
  overrides: Partial<Announcement> = {},
): Announcement {
  return {
    serviceNo,
    classification: 'other',
    correctedServiceNo: null,
    startedAtMs: 0,
    ...overrides,
  };
}

describe('isRepeatSuppressed', () => {
  const log = [createAnnouncement('47')];

  it('is true for an announced number', () => {
    expect(isRepeatSuppressed(log, '47', 'other')).toBe(true);
  });

  it('is false for another number', () => {
    expect(isRepeatSuppressed(log, '33', 'other')).toBe(false);
  });

  it('is false if the classification changed', () => {
    expect(isRepeatSuppressed(log, '47', 'target')).toBe(false);
  });

  it('is false for a number that a correction retracted', () => {
    const correction = createAnnouncement('147', { correctedServiceNo: '47' });

    expect(isRepeatSuppressed([...log, correction], '47', 'other')).toBe(false);
  });
});

describe('dropExpiredAnnouncements', () => {
  it.each([
    [7_999, 1],
    [8_000, 0],
  ])('after %i ms keeps %i of 1 announcement', (nowMs, expectedCount) => {
    expect(dropExpiredAnnouncements([createAnnouncement('12')], nowMs)).toHaveLength(expectedCount);
  });
});

describe('with two announcements of one number', () => {
  const earlier = createAnnouncement('12E');
  const latest = createAnnouncement('12E', { classification: 'target', startedAtMs: 1_000 });

  it('sets the start of the latest only', () => {
    expect(setAnnouncementStart([earlier, latest], '12e', 2_000)).toEqual([
      earlier,
      { ...latest, startedAtMs: 2_000 },
    ]);
  });

  it('removes the latest only', () => {
    expect(removeAnnouncement([earlier, latest], '12e')).toEqual([earlier]);
  });
});
