import { resolve } from 'node:path';

import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { DriverContract } from 'flydrive/types';

import { HttpError } from '../http/httpError';
import type { Settings } from '../settings';

/** Two attempts stay within the app's timeout. From 6000 ms, the AWS SDK would add 3 s to each. */
const S3_TIMEOUT_MS = 5000;
const S3_MAX_ATTEMPTS = 2;

/** Private file storage. Every method rejects with `storage_unavailable`. */
export interface FileStorage {
  writeFile(key: string, contents: Uint8Array): Promise<void>;
  readFile(key: string): Promise<Uint8Array>;
  /** Succeeds when the file does not exist. */
  deleteFile(key: string): Promise<void>;
}

async function createDriver(settings: Settings): Promise<DriverContract> {
  if (settings.STORAGE_DRIVER === 'disk') {
    return new FSDriver({ location: resolve(settings.STORAGE_DIRECTORY), visibility: 'private' });
  }
  // Loaded on demand, because the AWS SDK adds start-up time and memory.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new S3Driver({
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: settings.S3_ENDPOINT !== undefined,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    requestHandler: { connectionTimeout: S3_TIMEOUT_MS, socketTimeout: S3_TIMEOUT_MS },
    maxAttempts: S3_MAX_ATTEMPTS,
    visibility: 'private',
    supportsACL: false,
  });
}

function throwStorageError(cause: unknown): never {
  throw new HttpError('storage_unavailable', 'The file storage is unavailable', { cause });
}

export async function createFileStorage(settings: Settings): Promise<FileStorage> {
  const disk = new Disk(await createDriver(settings));
  return {
    writeFile: (key, contents) => disk.put(key, contents).catch(throwStorageError),
    readFile: (key) => disk.getBytes(key).catch(throwStorageError),
    deleteFile: (key) => disk.delete(key).catch(throwStorageError),
  };
}
