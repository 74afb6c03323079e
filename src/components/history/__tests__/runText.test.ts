import type { HistoryRun } from '@/database/historyRunRepository';
import { createTranslator } from '@/i18n/createTranslator';

import { describeRun } from '../runText';

const { t } = createTranslator({ language: 'en', languageTag: 'en-US' }, () => 0);

function createRun(type: HistoryRun['type'], payload: object, photoCounts = {}) {
  return {
    type,
    payload,
    photoCounts: { keep: 0, skip: 0, undone: 0, withdrawn: 0, ...photoCounts },
  } as HistoryRun;
}

describe('describeRun', () => {
  it.each([
    [{ keep: 14, skip: 9 }, 'Kept 14, skipped 9', ''],
    [{ keep: 1, undone: 2, withdrawn: 1 }, 'Kept 1 photo', '2 undone · 1 cleared'],
    [{ skip: 3 }, 'Skipped 3 photos', ''],
    [{ undone: 2 }, 'Undid 2 decisions', ''],
    [{ withdrawn: 1 }, 'Cleared 1 decision', ''],
  ])('describes the decisions %j', (photoCounts, title, detail) => {
    expect(describeRun(t, createRun('decision', {}, photoCounts))).toEqual({ title, detail });
  });

  it.each([
    [
      { keep: 2, skip: 1, withdrawn: 1 },
      'Zoë voted on 3 photos',
      '2 keep, 1 skip · 1 taken back · Round 2',
    ],
    [{ withdrawn: 2 }, 'Zoë took back 2 votes', 'Round 2'],
  ])('describes the votes %j', (photoCounts, title, detail) => {
    const run = createRun('vote', { reviewerName: 'Zoë', roundNumber: 2 }, photoCounts);

    expect(describeRun(t, run)).toEqual({ title, detail });
  });

  it('describes an AI run', () => {
    const run = createRun('ai_run', {
      source: 'cloud',
      photoCount: 24,
      blurryCount: 2,
      similarGroupCount: 0,
    });

    expect(describeRun(t, run)).toEqual({
      title: 'Cloud AI review',
      detail: '24 photos · 2 blurry',
    });
  });

  it('describes an export', () => {
    const run = createRun('export', { format: 'zip', photoCount: 12, omittedCount: 1 });

    expect(describeRun(t, run)).toEqual({
      title: 'Exported a ZIP',
      detail: '12 photos · 1 left out',
    });
  });
});
