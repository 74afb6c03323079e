import { describe, expect, it } from 'vitest';

import { buildResultSections } from '../resultSections';
import { createPhotos, createVotes } from './testPhotos';

describe('buildResultSections', () => {
  it('ranks favorites by descending tally', () => {
    const photos = createPhotos([createVotes(2, 0), createVotes(4, 1), createVotes(2, 1)]);

    expect(buildResultSections(photos, [], 5).favorites).toEqual(['p1', 'p0', 'p2']);
  });

  it('ranks equal tallies by vote count and then in project order', () => {
    const photos = createPhotos([createVotes(1, 1), createVotes(1, 1), createVotes(2, 2)]);

    expect(buildResultSections(photos, [], 5).split).toEqual(['p2', 'p0', 'p1']);
  });

  it('ranks mostly skipped photos by ascending tally', () => {
    const photos = createPhotos([createVotes(1, 2), createVotes(0, 4)]);

    expect(buildResultSections(photos, [], 5).mostlySkipped).toEqual(['p1', 'p0']);
  });

  it('ranks disagreements by the absolute tally', () => {
    const photos = createPhotos([
      { ...createVotes(2, 0), decision: 'skip' },
      { ...createVotes(5, 0), decision: 'keep' },
      { ...createVotes(0, 4), decision: 'keep' },
    ]);

    expect(buildResultSections(photos, [], 5).disagreements).toEqual(['p2', 'p0']);
  });

  it('lists a photo without votes only when it is shared', () => {
    const photos = createPhotos([{}, {}]);

    expect(buildResultSections(photos, ['p1'], 5).needsVotes).toEqual(['p1']);
  });
});
