import { createExportEvent } from '@test/support/testHistory';
import { describe, expect, it } from 'vitest';

import { createTimelineLoader } from '../timeline';
import { createHistoryFixture } from './historyFixture';

/** Five runs with the ids 1 to 5 and equal timestamps. */
async function createTimelineFixture() {
  const history = await createHistoryFixture();
  await history.recordEvents(Array.from({ length: 5 }, () => createExportEvent(0)));
  const loader = createTimelineLoader({ projectId: history.projectId, type: null });
  return { history, loadTimeline: (runCount: number) => loader(history.core.database, runCount) };
}

describe('createTimelineLoader', () => {
  it('loads the newest runs first', async () => {
    const { loadTimeline } = await createTimelineFixture();

    expect(await loadTimeline(2)).toMatchObject({ runs: [{ id: 5 }, { id: 4 }], hasMore: true });
  });

  it('pages through runs with equal timestamps', async () => {
    const { loadTimeline } = await createTimelineFixture();
    await loadTimeline(2);

    const { runs, hasMore } = await loadTimeline(5);

    expect(runs.map(({ id }) => id)).toEqual([5, 4, 3, 2, 1]);
    expect(hasMore).toBe(false);
  });

  it('reuses the runs of earlier pages', async () => {
    const { loadTimeline } = await createTimelineFixture();
    const firstPage = await loadTimeline(2);

    const { runs } = await loadTimeline(4);

    expect(runs[0]).toBe(firstPage.runs[0]);
  });

  it('reloads after an event extends a loaded run', async () => {
    const { history, loadTimeline } = await createTimelineFixture();
    await history.decidePhotos('keep', [0]);
    await loadTimeline(2);

    await history.decidePhotos('keep', [1]);

    expect((await loadTimeline(2)).runs[0].photoCounts.keep).toBe(2);
  });
});
