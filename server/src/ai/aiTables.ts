import type { CloudMeasurements } from '@shortroll/analysis';
import { aiRunSchema } from '@shortroll/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { proHolders } from '../entitlements/entitlementTables';

export const aiRunStatus = pgEnum('ai_run_status', aiRunSchema.shape.status.enum);
export const aiPhotoStatus = pgEnum('ai_photo_status', ['missing', 'queued', 'measured', 'failed']);

export const aiRuns = pgTable(
  'ai_runs',
  {
    id: uuid().primaryKey().defaultRandom(),
    holderId: uuid()
      .notNull()
      .references(() => proHolders.id),
    status: aiRunStatus().notNull().default('running'),
    /** The UTC day that was charged, and that receives the refunds. */
    quotaDay: date().notNull(),
    lastActivityAt: timestamp({ withTimezone: true }).notNull(),
    lastLeasedAt: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    index('ai_runs_by_holder').on(table.holderId, table.lastLeasedAt),
    index('ai_runs_by_status').on(table.status, table.lastActivityAt),
  ],
);
export type RunRow = typeof aiRuns.$inferSelect;

/** Every write requires the run's row lock. */
export const aiRunPhotos = pgTable(
  'ai_run_photos',
  {
    runId: uuid()
      .notNull()
      .references(() => aiRuns.id, { onDelete: 'cascade' }),
    photoId: uuid().notNull(),
    sortIndex: integer().notNull(),
    captureOffsetMs: bigint({ mode: 'number' }),
    status: aiPhotoStatus().notNull(),
    /** Set exactly while `status` is `queued`. */
    previewId: uuid(),
    /** The share that owns the preview, or null if the run owns it. The share may no longer exist. */
    shareId: uuid(),
    attemptCount: integer().notNull().default(0),
    leaseExpiresAt: timestamp({ withTimezone: true }),
    measurements: jsonb().$type<CloudMeasurements>(),
  },
  (table) => [
    primaryKey({ columns: [table.runId, table.photoId] }),
    index('ai_run_photos_queued')
      .on(table.runId, table.sortIndex)
      .where(sql`${table.status} = 'queued'`),
  ],
);
export type RunPhotoRow = typeof aiRunPhotos.$inferSelect;
export type NewRunPhoto = typeof aiRunPhotos.$inferInsert;

/** Separate from the runs, so that deleting them does not reset the quota. */
export const aiQuotaUsage = pgTable(
  'ai_quota_usage',
  {
    holderId: uuid()
      .notNull()
      .references(() => proHolders.id, { onDelete: 'cascade' }),
    quotaDay: date().notNull(),
    photoCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.holderId, table.quotaDay] })],
);
