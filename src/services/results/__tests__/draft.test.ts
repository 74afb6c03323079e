import { describe, expect, it } from 'vitest';

import type { Photo, PhotoHint } from '@/database/photoRepository';

import { createDraft, listAdjustedChanges, toggleAdjustment } from '../draft';
import { createHint, createPhotos, createVotes } from './testPhotos';

const GROUP_HINT = createHint({ similarGroup: 'burst', rankInGroup: 1 });
const BEST_FRAME_HINT = createHint({ similarGroup: 'burst', rankInGroup: 0, suggestion: 'keep' });
const BLURRY_HINT = createHint({ blurScore: 0.8, suggestion: 'skip' });

function createTestDraft(targetCount: number, overridesByPhoto: Partial<Photo>[]) {
  return createDraft({ photos: createPhotos(overridesByPhoto), targetCount, reviewerCount: 12 });
}

function listChangedIds(targetCount: number, overridesByPhoto: Partial<Photo>[]) {
  return createTestDraft(targetCount, overridesByPhoto).changes.map(({ photoId }) => photoId);
}

describe('below the target', () => {
  it('adds favorites, then neutral, blurry and mostly skipped photos', () => {
    const photos = [createVotes(0, 3), { hint: BLURRY_HINT }, createVotes(1, 1), createVotes(2, 1)];

    expect(listChangedIds(4, photos)).toEqual(['p3', 'p2', 'p1', 'p0']);
  });

  it('prefers nine votes to one over two votes to none', () => {
    expect(listChangedIds(1, [createVotes(2, 0), createVotes(9, 1)])).toEqual(['p1']);
  });

  it('counts the kept photos toward the target', () => {
    expect(listChangedIds(2, [{ decision: 'keep' }, {}, createVotes(2, 0)])).toEqual(['p2']);
  });

  it('does not add a favorite that the host skipped', () => {
    expect(listChangedIds(2, [{ ...createVotes(9, 0), decision: 'skip' }, {}])).toEqual(['p1']);
  });

  it('adds only the best frame of a similar group', () => {
    expect(listChangedIds(2, [{ hint: GROUP_HINT }, { hint: BEST_FRAME_HINT }])).toEqual(['p1']);
  });

  it('prefers the favorite frame of a similar group to the suggested one', () => {
    const photos = [{ hint: BEST_FRAME_HINT }, { ...createVotes(2, 1), hint: GROUP_HINT }];

    expect(listChangedIds(2, photos)).toEqual(['p1']);
  });

  it('adds no frame of a similar group that has a kept frame', () => {
    const changedIds = listChangedIds(2, [
      { hint: GROUP_HINT, decision: 'keep' },
      { hint: BEST_FRAME_HINT },
    ]);

    expect(changedIds).toEqual([]);
  });

  it('covers a scene without votes when another has enough favorites for the target', () => {
    const photos = [...Array(20).fill(createVotes(9, 0)), { sceneIndex: 1 }];

    expect(listChangedIds(10, photos)).toContain('p20');
  });

  it('prefers a scene without a kept photo', () => {
    expect(listChangedIds(2, [{ decision: 'keep' }, {}, { sceneIndex: 1 }])).toEqual(['p2']);
  });

  it('takes photos with equal scores from the whole scene', () => {
    expect(listChangedIds(4, Array(20).fill({}))).toEqual(['p0', 'p13', 'p5', 'p18']);
  });

  it.each([
    ['favorite', createVotes(2, 0)],
    ['more_keep_votes', createVotes(3, 2)],
    ['best_of_similar', { hint: BEST_FRAME_HINT }],
    ['suggested_keep', { hint: createHint({ suggestion: 'keep' }) }],
    ['covers_scene', { sceneIndex: 1 }],
    ['sharp_with_faces', { hint: createHint({ faceCount: 2 }) }],
    ['sharp', { hint: createHint() }],
    ['adds_variety', {}],
    ['fills_target', { hint: BLURRY_HINT }],
  ])('gives the reason %s', (reason, overrides) => {
    const { changes } = createTestDraft(2, [{ decision: 'keep' }, overrides]);

    expect(changes).toEqual([{ photoId: 'p1', reason }]);
  });
});

describe('above the target', () => {
  it('removes a second frame of a similar group before a mostly skipped photo', () => {
    const changedIds = listChangedIds(2, [
      { ...createVotes(9, 0), hint: BEST_FRAME_HINT, decision: 'keep' },
      { ...createVotes(9, 0), hint: GROUP_HINT, decision: 'keep' },
      { ...createVotes(0, 2), decision: 'keep' },
    ]);

    expect(changedIds).toEqual(['p1']);
  });

  it('does not flag the frame that the host preferred to the sharpest one', () => {
    const hint: PhotoHint = { ...GROUP_HINT, suggestion: 'skip', reason: 'softer_than_best' };

    const changedIds = listChangedIds(1, [
      { hint: BEST_FRAME_HINT, decision: 'skip' },
      { ...createVotes(5, 3), hint, decision: 'keep' },
      { ...createVotes(3, 5), decision: 'keep' },
    ]);

    expect(changedIds).toEqual(['p2']);
  });

  it.each([
    ['duplicate', { hint: GROUP_HINT }],
    ['mostly_skipped', createVotes(0, 2)],
    ['blurry', { hint: BLURRY_HINT }],
    ['suggested_skip', { hint: createHint({ suggestion: 'skip' }) }],
    ['split_votes', createVotes(2, 2)],
    ['scene_covered', {}],
    ['ranked_lower', { sceneIndex: 1 }],
  ])('gives the reason %s', (reason, overrides) => {
    const { changes } = createTestDraft(1, [
      { ...createVotes(9, 0), hint: BEST_FRAME_HINT, decision: 'keep' },
      { ...overrides, decision: 'keep' },
    ]);

    expect(changes).toEqual([{ photoId: 'p1', reason }]);
  });
});

describe('listAdjustedChanges', () => {
  it('replaces a toggled change with a toggled alternative', () => {
    const draft = createTestDraft(1, [createVotes(2, 0), {}]);

    const changes = listAdjustedChanges(
      draft,
      new Map([
        ['p0', false],
        ['p1', true],
      ]),
    );

    expect(changes).toEqual([{ photoId: 'p1', decision: 'keep' }]);
  });
});

describe('toggleAdjustment', () => {
  it('leaves no adjustment after a second toggle', () => {
    const draft = createTestDraft(1, [{}]);
    const adjustments = toggleAdjustment(draft, new Map(), 'p0');

    expect(toggleAdjustment(draft, adjustments, 'p0')).toEqual(new Map());
  });
});
