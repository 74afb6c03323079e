import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Fastify from 'fastify';

import { spawnExpoCli } from '../../dev/expoCli';

export interface AppServer {
  url: string;
  close(): Promise<void>;
}

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

async function exportBundle(outputDirectory: string): Promise<void> {
  // Without minification, stack traces and profiles keep their function names.
  const exportProcess = spawnExpoCli(
    ['export', '--no-minify', '--platform', 'web', '--output-dir', outputDirectory, 'dev/browser'],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const [exitCode] = await once(exportProcess, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}`);
  }
}

/** Returns the content of each file under `directory`, keyed by URL path. */
async function readFiles(directory: string): Promise<Map<string, Buffer>> {
  const files = new Map<string, Buffer>();
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  for (const entry of entries.filter((candidate) => candidate.isFile())) {
    const filePath = path.join(entry.parentPath, entry.name);
    const relativePath = path.relative(directory, filePath).replaceAll(path.sep, '/');
    files.set(`/${relativePath}`, await readFile(filePath));
  }
  return files;
}

async function buildApp(): Promise<Map<string, Buffer>> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'shortroll-web-'));
  try {
    await exportBundle(outputDirectory);
    return await readFiles(outputDirectory);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

/**
 * Exports dev/browser in production mode and serves it on a free loopback port. When `E2E_APP_URL`
 * is set, returns that running preview instead.
 */
export async function startAppServer(): Promise<AppServer> {
  if (process.env.E2E_APP_URL) {
    return { url: process.env.E2E_APP_URL, async close() {} };
  }
  const files = await buildApp();
  const app = Fastify({ forceCloseConnections: true });
  app.get<{ Params: { '*': string } }>('/*', ({ params }, reply) => {
    // Any other path is a route of the app.
    const urlPath = files.has(`/${params['*']}`) ? `/${params['*']}` : '/index.html';
    return reply
      .type(CONTENT_TYPES[path.extname(urlPath)] ?? 'application/octet-stream')
      .header('Cache-Control', 'max-age=3600')
      .send(files.get(urlPath));
  });
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
