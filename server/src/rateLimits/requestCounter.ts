import { LruMap } from 'toad-cache';

import type { ServerDependencies } from '../dependencies';
import { MINUTE_MS } from '../time';
import { incrementCounter } from './rateLimitRepository';

const MAX_CACHED_KEYS = 20_000;
const BLOCKS_PER_WINDOW = 100;

/** A range of request numbers that this process has reserved in the shared counter. */
interface Block {
  usedNumber: number;
  lastNumber: number;
  expiresAtMs: number;
}

/** Returns the request's number in its one-minute window, and the milliseconds left in it. */
type CountRequest = (key: string) => Promise<{ current: number; ttl: number }>;

/**
 * Counts requests in PostgreSQL, so that the limit holds across processes. Each process reserves
 * 1% of the limit at a time, which spares most requests the round trip.
 */
export function createRequestCounter(dependencies: ServerDependencies): CountRequest {
  const { database, settings, getCurrentTime } = dependencies;
  const blockSize = Math.ceil(settings.REQUESTS_PER_MINUTE / BLOCKS_PER_WINDOW);
  const blocks = new LruMap<Block>(MAX_CACHED_KEYS);
  const pendingReservations = new Map<string, Promise<void>>();

  async function reserveBlock(key: string): Promise<void> {
    const limit = { key: `requests:${key}`, windowMs: MINUTE_MS };
    const counter = await incrementCounter(database, limit, getCurrentTime(), blockSize);
    blocks.set(key, {
      usedNumber: counter.count - blockSize,
      // Every number above the limit is refused, so those need no further reservation.
      lastNumber: counter.count >= settings.REQUESTS_PER_MINUTE ? Infinity : counter.count,
      expiresAtMs: counter.expiresAt.getTime(),
    });
  }

  return async function countRequest(key) {
    const block = blocks.get(key);
    const ttl = (block?.expiresAtMs ?? 0) - getCurrentTime().getTime();
    if (block && ttl > 0 && block.usedNumber < block.lastNumber) {
      block.usedNumber += 1;
      return { current: block.usedNumber, ttl };
    }
    if (!pendingReservations.has(key)) {
      const reservation = reserveBlock(key).finally(() => pendingReservations.delete(key));
      pendingReservations.set(key, reservation);
    }
    await pendingReservations.get(key);
    return countRequest(key);
  };
}
