import { createExportEvent, createVoteEvent, recordEvents } from '@test/support/testHistory';
import { createTestProject } from '@test/support/testProject';
import { describe, expect, it } from 'vitest';

import { deleteProjectRow } from '@/database/projectRepository';

import { createHistoryFixture } from './historyFixture';

describe('runs of decisions', () => {
  it('collapses decisions that are at most 30 minutes apart', async () => {
    const history = await createHistoryFixture();
    await history.decidePhotos('keep', [0, 1]);
    history.advanceMinutes(30);

    await history.decidePhotos('skip', [2]);

    expect(await history.listRuns()).toMatchObject([
      { type: 'decision', photoCounts: { keep: 2, skip: 1 } },
    ]);
  });

  it('starts a new run after a longer gap', async () => {
    const history = await createHistoryFixture();
    await history.decidePhotos('keep', [0]);
    history.advanceMinutes(31);

    await history.decidePhotos('skip', [1]);

    expect(await history.listRuns()).toMatchObject([
      { photoCounts: { skip: 1 } },
      { photoCounts: { keep: 1 } },
    ]);
  });

  it('starts a new run after an export', async () => {
    const history = await createHistoryFixture();
    await history.decidePhotos('keep', [0]);
    await history.recordEvents([createExportEvent(0)]);

    await history.decidePhotos('keep', [1]);

    expect((await history.listRuns()).map(({ type }) => type)).toEqual([
      'decision',
      'export',
      'decision',
    ]);
  });

  it('counts only the last decision of a photo', async () => {
    const history = await createHistoryFixture();
    await history.decidePhotos('keep', [0]);

    await history.decidePhotos('skip', [0]);

    expect(await history.listRuns()).toMatchObject([{ photoCounts: { keep: 0, skip: 1 } }]);
  });

  it('does not count an undone decision as kept', async () => {
    const history = await createHistoryFixture();
    await history.decidePhotos('keep', [0]);

    await history.undoDecision();

    expect(await history.listRuns()).toMatchObject([{ photoCounts: { keep: 0, undone: 1 } }]);
  });

  it('counts a decision of the same run that an undo restored', async () => {
    const history = await createHistoryFixture();
    await history.decidePhotos('keep', [0]);
    await history.decidePhotos('skip', [0]);

    await history.undoDecision();

    expect(await history.listRuns()).toMatchObject([
      { photoCounts: { keep: 1, skip: 0, undone: 0 } },
    ]);
  });

  it('does not count a restored decision of an earlier run again', async () => {
    const history = await createHistoryFixture();
    await history.decidePhotos('keep', [0]);
    history.advanceMinutes(60);
    await history.decidePhotos('skip', [0]);

    await history.undoDecision();

    expect(await history.listRuns()).toMatchObject([
      { photoCounts: { keep: 0, skip: 0, undone: 1 } },
      { photoCounts: { keep: 1 } },
    ]);
  });

  it('counts a cleared decision as withdrawn', async () => {
    const history = await createHistoryFixture();
    await history.decidePhotos('keep', [0]);

    await history.decidePhotos('undecided', [0]);

    expect(await history.listRuns()).toMatchObject([{ photoCounts: { keep: 0, withdrawn: 1 } }]);
  });

  it('lists four thumbnails, kept photos first', async () => {
    const history = await createHistoryFixture();
    await history.decidePhotos('skip', [0, 1, 2, 3]);
    await history.decidePhotos('keep', [4]);

    const [{ thumbnails }] = await history.listRuns();

    expect(thumbnails.map(({ assetId }) => assetId)).toEqual([
      'asset-4',
      'asset-0',
      'asset-1',
      'asset-2',
    ]);
  });
});

describe('runs of votes', () => {
  it('collapses interleaved votes by reviewer', async () => {
    const { photoIds, ...history } = await createHistoryFixture();

    await history.recordEvents([
      createVoteEvent(photoIds[0], 1),
      createVoteEvent(photoIds[0], 2, { reviewerId: 'tom' }),
      createVoteEvent(photoIds[1], 3),
    ]);

    expect(await history.listRuns()).toMatchObject([
      { payload: { reviewerId: 'tom' }, photoCounts: { keep: 1 } },
      { payload: { reviewerId: 'zoe' }, photoCounts: { keep: 2 } },
    ]);
  });

  it('collapses a batch that is not in time order', async () => {
    const { photoIds, ...history } = await createHistoryFixture();

    await history.recordEvents([
      createVoteEvent(photoIds[0], 1),
      createVoteEvent(photoIds[1], 9_000_000),
      createVoteEvent(photoIds[2], 2),
    ]);

    expect(await history.listRuns()).toHaveLength(2);
  });

  it('keeps a replaced vote in the run of its round', async () => {
    const { photoIds, ...history } = await createHistoryFixture();
    await history.recordEvents([createVoteEvent(photoIds[0], 1)]);

    await history.recordEvents([
      createVoteEvent(photoIds[0], 2, { value: 'skip', roundNumber: 2 }),
    ]);

    expect(await history.listRuns()).toMatchObject([
      { payload: { roundNumber: 2 }, photoCounts: { keep: 0, skip: 1 } },
      { payload: { roundNumber: 1 }, photoCounts: { keep: 1, skip: 0 } },
    ]);
  });

  it('counts a retracted vote as withdrawn', async () => {
    const { photoIds, ...history } = await createHistoryFixture();

    await history.recordEvents([
      createVoteEvent(photoIds[0], 1),
      createVoteEvent(photoIds[0], 2, { value: null }),
    ]);

    expect(await history.listRuns()).toMatchObject([{ photoCounts: { keep: 0, withdrawn: 1 } }]);
  });
});

describe('listHistoryRuns', () => {
  it('filters by type', async () => {
    const history = await createHistoryFixture();
    await history.decidePhotos('keep', [0]);
    await history.recordEvents([createExportEvent(1), createExportEvent(2)]);

    expect(await history.listRuns('export')).toMatchObject([{ startedAt: 2 }, { startedAt: 1 }]);
  });

  it('excludes the runs of other projects', async () => {
    const history = await createHistoryFixture();
    const otherProject = await createTestProject(history.core);
    await recordEvents(history.core, otherProject.projectId, [createExportEvent(1)]);

    expect(await history.listRuns()).toEqual([]);
  });

  it('lists nothing after the project is deleted', async () => {
    const { core, projectId, ...history } = await createHistoryFixture();
    await history.decidePhotos('keep', [0]);

    await core.database.runTransaction((transaction) => deleteProjectRow(transaction, projectId));

    expect(await history.listRuns()).toEqual([]);
  });
});
