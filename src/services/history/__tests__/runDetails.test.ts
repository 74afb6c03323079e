import { createExportEvent } from '@test/support/testHistory';
import { describe, expect, it } from 'vitest';

import { isSuperseded, loadRunDetails } from '../runDetails';
import { createHistoryFixture } from './historyFixture';

describe('loadRunDetails', () => {
  it('groups the photos by outcome', async () => {
    const { core, projectId, photoIds, decidePhotos } = await createHistoryFixture();
    await decidePhotos('skip', [0]);
    await decidePhotos('keep', [2, 1]);

    const details = await loadRunDetails(core.database, projectId, 1);

    expect(details?.sections).toEqual([
      { key: 'keep', photoIds: [photoIds[2], photoIds[1]] },
      { key: 'skip', photoIds: [photoIds[0]] },
    ]);
  });

  it('marks a decision that a later run replaced', async () => {
    const { core, projectId, decidePhotos, advanceMinutes } = await createHistoryFixture();
    await decidePhotos('keep', [0, 1]);
    advanceMinutes(60);
    await decidePhotos('skip', [1]);

    const details = await loadRunDetails(core.database, projectId, 1);

    expect(Object.values(details!.photosById).map(isSuperseded)).toEqual([false, true]);
  });

  it('returns null for a run of another project', async () => {
    const { core, decidePhotos } = await createHistoryFixture();
    await decidePhotos('keep', [0]);

    expect(await loadRunDetails(core.database, 'other-project-id', 1)).toBeNull();
  });

  it('returns null for an export', async () => {
    const { core, projectId, recordEvents } = await createHistoryFixture();
    await recordEvents([createExportEvent(0)]);

    expect(await loadRunDetails(core.database, projectId, 1)).toBeNull();
  });
});
