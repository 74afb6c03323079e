import type { CloudMeasurements } from '@shortroll/analysis';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';

import { MINUTE_MS } from '../../time';
import { ANALYSIS_TIMEOUT_MS, type PhotoAnalyzer } from '../photoAnalyzer';

const ANALYZER_THREAD_URL = new URL('analyzerThread.ts', import.meta.url);
const TYPESCRIPT_LOADER_URL = new URL('registerTypeScript.mjs', import.meta.url);
/** An idle thread exits, which frees its models. */
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
/** Gives requests and PostgreSQL the CPU before inference. */
const NICE_INCREMENT = 15;

export interface AnalyzerPoolOptions {
  threadCount: number;
  logger: Logger;
  /** A module whose default export measures one JPEG. */
  threadUrl?: URL;
  createTimeoutSignal?(): AbortSignal;
}

/** Starts threads on demand. One that times out or crashes is terminated and replaced. */
export function createAnalyzerPool({
  threadCount,
  logger,
  threadUrl = ANALYZER_THREAD_URL,
  createTimeoutSignal = () => AbortSignal.timeout(ANALYSIS_TIMEOUT_MS),
}: AnalyzerPoolOptions): PhotoAnalyzer {
  const pool = new Piscina<Uint8Array, CloudMeasurements>({
    filename: threadUrl.href,
    execArgv: ['--import', TYPESCRIPT_LOADER_URL.href],
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    // Only Linux has a nice value for each thread.
    niceIncrement: process.platform === 'linux' ? NICE_INCREMENT : 0,
  });
  pool.on('error', (error) => logger.error({ err: error }, 'Analyzer thread failed'));

  return {
    measurePhoto: (jpeg) => pool.run(jpeg, { signal: createTimeoutSignal() }),
    close: () => pool.destroy(),
  };
}
