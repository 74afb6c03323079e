import { createTestAssets } from '@test/fakes/fakePhotoLibrary';
import { describe, expect, it } from 'vitest';

import { getCaptureRange, getPresetRanges, selectRangeDay } from '../dayRange';

/** June 13, 2026 is a Saturday. */
function getJuneTime(day: number, hour = 0) {
  return new Date(2026, 5, day, hour).getTime();
}

function createJuneRange(firstDay: number, lastDay: number) {
  return { firstDay: getJuneTime(firstDay), lastDay: getJuneTime(lastDay) };
}

describe('getPresetRanges', () => {
  it.each([15, 20, 21])('returns the last completed weekend on June %i', (day) => {
    expect(getPresetRanges(getJuneTime(day, 9)).lastWeekend).toEqual(createJuneRange(13, 14));
  });

  it('includes the current day in the last 7 days', () => {
    expect(getPresetRanges(getJuneTime(20, 9)).last7Days).toEqual(createJuneRange(14, 20));
  });
});

describe('selectRangeDay', () => {
  it('starts with a one-day range', () => {
    expect(selectRangeDay(null, getJuneTime(5))).toEqual(createJuneRange(5, 5));
  });

  it('extends a one-day range to an earlier day', () => {
    expect(selectRangeDay(createJuneRange(5, 5), getJuneTime(2))).toEqual(createJuneRange(2, 5));
  });

  it('restarts a range of several days', () => {
    expect(selectRangeDay(createJuneRange(2, 5), getJuneTime(9))).toEqual(createJuneRange(9, 9));
  });
});

describe('getCaptureRange', () => {
  const [asset] = createTestAssets(1);

  it('spans the earliest and the latest capture day', () => {
    const assets = [getJuneTime(14, 23), null, getJuneTime(12, 8)].map((takenAt) => ({
      ...asset,
      takenAt,
    }));

    expect(getCaptureRange(assets)).toEqual(createJuneRange(12, 14));
  });

  it('returns null without a capture time', () => {
    expect(getCaptureRange([{ ...asset, takenAt: null }])).toBeNull();
  });
});
