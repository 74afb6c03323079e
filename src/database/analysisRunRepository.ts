import type { SqlReader, SqlTransaction } from './database';
import type { AnalysisScope, AnalysisSource } from './photoAnalysisRepository';

export interface ResumedRun {
  projectId: string;
  /** Launches since the run last stored an outcome, including this one. */
  resumeCount: number;
}

/** Keeps an unfinished run of the same scope. */
export async function insertAnalysisRun(
  transaction: SqlTransaction,
  { projectId, source }: AnalysisScope,
): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO analysis_runs (project_id, source) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [projectId, source],
  );
}

export async function listRunProjectIds(
  reader: SqlReader,
  source: AnalysisSource,
): Promise<string[]> {
  const rows = await reader.queryRows<{ projectId: string }>(
    'SELECT project_id AS projectId FROM analysis_runs WHERE source = ?',
    [source],
  );
  return rows.map((row) => row.projectId);
}

export async function recordRunProgress(
  transaction: SqlTransaction,
  { projectId, source }: AnalysisScope,
  measuredCount: number,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE analysis_runs SET measured_count = measured_count + ?, resume_count = 0
     WHERE project_id = ? AND source = ?`,
    [measuredCount, projectId, source],
  );
}

export function incrementResumeCounts(
  transaction: SqlTransaction,
  source: AnalysisSource,
): Promise<ResumedRun[]> {
  return transaction.queryRows<ResumedRun>(
    `UPDATE analysis_runs SET resume_count = resume_count + 1 WHERE source = ?
     RETURNING project_id AS projectId, resume_count AS resumeCount`,
    [source],
  );
}

/** Returns the number of photos that the run measured. */
export async function deleteAnalysisRun(
  transaction: SqlTransaction,
  { projectId, source }: AnalysisScope,
): Promise<number> {
  const [run] = await transaction.queryRows<{ measuredCount: number }>(
    `DELETE FROM analysis_runs WHERE project_id = ? AND source = ?
     RETURNING measured_count AS measuredCount`,
    [projectId, source],
  );
  return run?.measuredCount ?? 0;
}
