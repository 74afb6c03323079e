import type { CloudMeasurements } from '@shortroll/analysis';

export const ANALYSIS_TIMEOUT_MS = 30_000;

export interface PhotoAnalyzer {
  /** Settles within `ANALYSIS_TIMEOUT_MS`. Calls may overlap, and a failure affects no other call. */
  measurePhoto(jpeg: Uint8Array): Promise<CloudMeasurements>;
  close(): Promise<void>;
}
