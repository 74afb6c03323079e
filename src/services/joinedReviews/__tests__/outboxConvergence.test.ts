import { randomUUID } from 'node:crypto';

import type { VoteValue } from '@shortroll/contract';
import { createFakePlatform } from '@test/fakes/fakePlatform';
import { startServerForTests } from '@test/support/testHost';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createApiClient } from '@/api/client';
import { createCoreServices } from '@/services/core/coreServices';

import { createJoinedReviewService } from '../joinedReviewService';
import { createSharedProject, type SharedProject } from './testReviewer';
import { createUnreliableNetwork, NETWORK_FAULTS, type NetworkFault } from './unreliableNetwork';

const PHOTO_COUNT = 3;
const REVIEWER_COUNT = 2;

const ACTION_TYPES = [
  'keep',
  'skip',
  'retract',
  'addNote',
  'deleteNote',
  'poll',
  'restart',
  'deliverDelayed',
] as const;
type ActionType = (typeof ACTION_TYPES)[number];

interface Scenario {
  /** `index` selects the photo, the note or the delayed request. */
  actions: { type: ActionType; index: number }[];
  faults: NetworkFault[];
}

const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  actions: fc.array(
    fc.record({ type: fc.constantFrom(...ACTION_TYPES), index: fc.nat(PHOTO_COUNT - 1) }),
    { maxLength: 24, size: 'max' },
  ),
  faults: fc.array(fc.constantFrom(...NETWORK_FAULTS), { maxLength: 40, size: 'max' }),
});

const server = await startServerForTests();

/** Runs `scenario` as a new reviewer, and returns what the server is expected to hold for them. */
async function runScenario({ shareId, code, photoIds }: SharedProject, scenario: Scenario) {
  const platform = createFakePlatform({ apiUrl: server.url });
  const network = createUnreliableNetwork(createApiClient(server.url));
  const launchApp = async () =>
    createJoinedReviewService({
      ...(await createCoreServices(platform)),
      apiClient: network.apiClient,
    });
  const displayName = randomUUID().slice(0, 8);
  const expectedVotes = Array<VoteValue | null>(PHOTO_COUNT).fill(null);
  const expectedNotes: { id: string; text: string }[] = [];
  let app = await launchApp();

  function castVote(photoIndex: number, value: VoteValue | null) {
    expectedVotes[photoIndex] = value;
    return app.saveVote(shareId, { photoId: photoIds[photoIndex]!, value, roundNumber: 1 });
  }

  const actionHandlers: Record<ActionType, (index: number) => Promise<void>> = {
    keep: (index) => castVote(index, 'keep'),
    skip: (index) => castVote(index, 'skip'),
    retract: (index) => castVote(index, null),
    poll: () => app.refreshAllReviews(),
    deliverDelayed: network.deliverDelayedRequest,
    async addNote(index) {
      const text = randomUUID();
      expectedNotes.push({ id: await app.addNote(shareId, photoIds[index]!, text), text });
    },
    async deleteNote(index) {
      const [note] = expectedNotes.splice(index, 1);
      if (note) {
        await app.deleteNote(shareId, note.id);
      }
    },
    async restart() {
      app = await launchApp();
    },
  };

  await app.joinReview({ code }, displayName);
  network.setFaults(scenario.faults);
  for (const { type, index } of scenario.actions) {
    await actionHandlers[type](index);
    await app.flushOutbox();
  }

  // The network recovers, and the stale requests arrive after the newest ones.
  network.setFaults([]);
  await app.flushOutbox();
  await network.deliverRemainingInReverse();
  await app.refreshReview(shareId);
  await app.flushOutbox();
  return { displayName, expectedVotes, expectedTexts: expectedNotes.map((note) => note.text) };
}

it(
  'ends at each reviewer’s last vote with each note once, whatever the network does',
  { timeout: 60_000 },
  async () => {
    const share = await createSharedProject(server, { photoCount: PHOTO_COUNT });
    const scenariosArbitrary = fc.array(scenarioArbitrary, {
      minLength: REVIEWER_COUNT,
      maxLength: REVIEWER_COUNT,
    });

    const property = fc.asyncProperty(scenariosArbitrary, async (scenarios) => {
      const results = await Promise.all(scenarios.map((scenario) => runScenario(share, scenario)));

      for (const { displayName, expectedVotes, expectedTexts } of results) {
        expect(await share.fetchVotes(displayName)).toEqual(expectedVotes);
        expect((await share.fetchNoteTexts(displayName)).sort()).toEqual(expectedTexts.sort());
      }
    });

    // Without shrinking, which would exceed the share's reviewer limit.
    await fc.assert(property, { seed: 20270108, numRuns: 25, endOnFailure: true });
  },
);
