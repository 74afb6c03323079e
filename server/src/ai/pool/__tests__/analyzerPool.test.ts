import { expect, it, onTestFinished } from 'vitest';

import { createLogger } from '../../../logger';
import { createAnalyzerPool } from '../analyzerPool';
import type { ThreadCommand } from './scriptedThread';

/** The pool has one thread, so a task after a failure proves that the thread is usable or replaced. */
async function startScriptedPool() {
  let latestTimeout = new AbortController();
  const pool = createAnalyzerPool({
    threadCount: 1,
    logger: createLogger('silent'),
    threadUrl: new URL('scriptedThread.ts', import.meta.url),
    createTimeoutSignal() {
      latestTimeout = new AbortController();
      return latestTimeout.signal;
    },
  });
  onTestFinished(pool.close);
  const runCommand = (command: ThreadCommand) => pool.measurePhoto(Buffer.from(command));
  await runCommand('succeed');
  return { runCommand, triggerTimeout: () => latestTimeout.abort() };
}

it.each(['throw', 'exit'] as const)(
  'runs the next task after a thread fails by %s',
  async (command) => {
    const { runCommand } = await startScriptedPool();

    await expect(runCommand(command)).rejects.toThrow();

    expect(await runCommand('succeed')).toEqual({ faceCount: 1 });
  },
);

it('replaces a stalled thread at the timeout', async () => {
  const { runCommand, triggerTimeout } = await startScriptedPool();
  const stalledTask = runCommand('stall');

  triggerTimeout();

  await expect(stalledTask).rejects.toThrow('aborted');
  expect(await runCommand('succeed')).toEqual({ faceCount: 1 });
});
