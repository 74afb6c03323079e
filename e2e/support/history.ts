import type { HistoryEvent } from '@/database/historyEventRepository';

import type { Device } from './device';

/** Records events with any timestamp, which the app's services cannot. */
export async function seedHistoryEvents(
  { page }: Device,
  projectId: string,
  events: HistoryEvent[],
): Promise<void> {
  await page.evaluate(
    (parameters) =>
      window.services.database.runTransaction((transaction) =>
        transaction.runStatement(
          `INSERT INTO history_events (project_id, type, payload, at)
           SELECT ?, value ->> 'type', value -> 'payload', value ->> 'at' FROM json_each(?)
           ORDER BY value ->> 'at', key`,
          parameters,
        ),
      ),
    [projectId, JSON.stringify(events)],
  );
}
