import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { S3 } from '@aws-sdk/client-s3';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    s3Port: number;
  }
}

export const S3_CREDENTIALS = { accessKeyId: 'test-key-id', secretAccessKey: 'test-secret-key' };

const START_TIMEOUT_MS = 90_000;
const START_POLL_INTERVAL_MS = 250;
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((service) => [
  `-${service}.port`,
  `-${service}.port.grpc`,
]);

export function createS3Client(port: number) {
  return new S3({
    endpoint: `http://127.0.0.1:${port}`,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: S3_CREDENTIALS,
  });
}

async function findFreePorts(portCount: number) {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** The S3 gateway answers before a volume server has registered, so only a write shows readiness. */
async function isWritable(client: S3, abortSignal: AbortSignal) {
  const Bucket = 'readiness';
  try {
    const { Buckets = [] } = await client.listBuckets({}, { abortSignal });
    if (Buckets.length === 0) {
      await client.createBucket({ Bucket }, { abortSignal });
    }
    await client.putObject({ Bucket, Key: 'probe', Body: 'probe' }, { abortSignal });
    return true;
  } catch {
    return false;
  }
}

/** SeaweedFS creates a Unix socket in /tmp for most of its ports, and leaves it when killed. */
async function removeSocketFiles(ports: number[]) {
  const pattern = new RegExp(`^seaweedfs-.+-(${ports.join('|')})\\.sock$`);
  const filenames = (await readdir('/tmp')).filter((filename) => pattern.test(filename));
  await Promise.all(filenames.map((filename) => rm(join('/tmp', filename))));
}

/** The global set-up: runs one SeaweedFS on loopback for every test file. */
export default async function startSeaweedFs(project: TestProject) {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'shortroll-seaweedfs-'));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const s3Port = ports[PORT_FLAGS.indexOf('-s3.port')]!;
  const flags = [
    `-dir=${dataDirectory}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=16',
    '-volume.max=100',
    '-s3',
    '-s3.port.iceberg=0',
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
  ];
  const child = spawn('weed', ['server', ...flags], {
    cwd: dataDirectory,
    stdio: ['ignore', 'ignore', 'pipe'],
    env: {
      PATH: process.env.PATH,
      TMPDIR: dataDirectory,
      AWS_ACCESS_KEY_ID: S3_CREDENTIALS.accessKeyId,
      AWS_SECRET_ACCESS_KEY: S3_CREDENTIALS.secretAccessKey,
    },
  });
  await once(child, 'spawn').catch((cause) => {
    throw new Error('The fault tests need weed (SeaweedFS) on PATH; see .ci/run', { cause });
  });
  const exit = once(child, 'exit');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  async function stopSeaweedFs() {
    child.kill('SIGKILL');
    await exit;
    await Promise.all([rm(dataDirectory, { recursive: true }), removeSocketFiles(ports)]);
  }

  const client = createS3Client(s3Port);
  const timeoutSignal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!(await isWritable(client, timeoutSignal))) {
    if (timeoutSignal.aborted || child.exitCode !== null) {
      await stopSeaweedFs();
      throw new Error(`SeaweedFS did not start:\n${errorOutput}`);
    }
    await setTimeout(START_POLL_INTERVAL_MS);
  }
  project.provide('s3Port', s3Port);
  return stopSeaweedFs;
}
