import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readdir, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

import { inject } from 'vitest';

import { createS3Client, S3_CREDENTIALS } from './seaweedFs';
import { startTcpProxy } from './tcpProxy';

export interface TestStore {
  /** The server settings that select this store. */
  environment: Record<string, string>;
  listKeys(): Promise<string[]>;
  /** Makes every read, write and deletion fail while `runAction` runs. */
  runDuringOutage<Result>(runAction: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export async function createDiskStore(): Promise<TestStore> {
  const parentDirectory = await mkdtemp(join(tmpdir(), 'shortroll-storage-'));
  const storageDirectory = join(parentDirectory, 'storage');
  const linkPath = join(parentDirectory, 'link');
  await mkdir(storageDirectory);
  await symlink(storageDirectory, linkPath);

  /** The rename is atomic, so the server never finds the path missing. */
  async function setLinkTarget(target: string) {
    await symlink(target, `${linkPath}.new`);
    await rename(`${linkPath}.new`, linkPath);
  }

  return {
    environment: { STORAGE_DRIVER: 'disk', STORAGE_DIRECTORY: linkPath },
    async listKeys() {
      const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => relative(storageDirectory, join(entry.parentPath, entry.name)));
    },
    async runDuringOutage(runAction) {
      // Unlike a permission change, a regular file in place of the directory also stops root.
      const filePath = join(parentDirectory, 'file');
      await writeFile(filePath, '');
      await setLinkTarget(filePath);
      return runAction().finally(() => setLinkTarget(storageDirectory));
    },
    close: () => rm(parentDirectory, { recursive: true }),
  };
}

/** Creates a bucket in SeaweedFS, which the server reaches through `proxy`. */
export async function createS3Store() {
  const Bucket = randomUUID();
  const client = createS3Client(inject('s3Port'));
  await client.createBucket({ Bucket });
  const proxy = await startTcpProxy(inject('s3Port'));

  const store: TestStore = {
    environment: {
      STORAGE_DRIVER: 's3',
      S3_ENDPOINT: `http://127.0.0.1:${proxy.port}`,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: S3_CREDENTIALS.accessKeyId,
      S3_SECRET_ACCESS_KEY: S3_CREDENTIALS.secretAccessKey,
      AWS_EC2_METADATA_DISABLED: 'true',
    },
    async listKeys() {
      const { Contents = [] } = await client.listObjectsV2({ Bucket });
      return Contents.map((object) => object.Key!);
    },
    runDuringOutage(runAction) {
      proxy.setMode('reset');
      return runAction().finally(() => proxy.setMode('forward'));
    },
    async close() {
      client.destroy();
      await proxy.close();
    },
  };
  return { ...store, proxy };
}
