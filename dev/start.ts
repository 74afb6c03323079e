import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import {
  ensureDatabase,
  getDatabaseUrl,
  startDevServer,
  type DevServer,
} from '@shortroll/dev-server';

import { describeError } from './describeError';
import { spawnExpoCli } from './expoCli';
import { CACHE_DIRECTORY } from './paths';
import { startPhotoLibrary } from './photoLibrary/startPhotoLibrary';
import { readFreePort } from './readFreePort';

interface Ports {
  apiPort: number;
  appPort: number;
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1'
  );
}

/** Returns null when PostgreSQL is unreachable, because local review needs no server. */
async function startApiServer(options: {
  host: string;
  port: number;
  publicUrl: string;
}): Promise<DevServer | null> {
  const databaseUrl = getDatabaseUrl();
  try {
    await ensureDatabase(databaseUrl);
  } catch (error) {
    console.warn(
      `PostgreSQL is unreachable: ${describeError(error)}\n` +
        'Start PostgreSQL or set DATABASE_URL, then run this command again.\n' +
        'The app starts without the server: local review works; sign-in, sharing and Pro do not.\n',
    );
    return null;
  }
  const storageDirectory = path.join(CACHE_DIRECTORY, 'server-storage');
  const server = await startDevServer({
    ...options,
    databaseUrl,
    storageDirectory,
    isVerbose: true,
    hasRealAnalyzer: true,
  });
  console.log(`Server:  ${options.publicUrl} (sign-in codes appear in this terminal)`);
  return server;
}

/** Resolves when Metro has exited. A termination signal stops Metro first, so that no child remains. */
async function runMetro(cliArguments: string[], env: Record<string, string> = {}): Promise<void> {
  const metro = spawnExpoCli(['start', ...cliArguments], { env, stdio: 'inherit' });
  for (const eventName of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
    process.on(eventName, () => metro.kill());
  }
  await once(metro, 'exit');
  process.exitCode = metro.exitCode ?? 0;
}

async function runBrowserPreview({ apiPort, appPort }: Ports): Promise<void> {
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const library = await startPhotoLibrary(process.env.DEV_PHOTO_DIRECTORY).catch(
    (error: unknown) => {
      throw new Error(
        `Cannot open the photo library; check DEV_PHOTO_DIRECTORY. ${describeError(error)}`,
      );
    },
  );
  const server = await startApiServer({ host: '127.0.0.1', port: apiPort, publicUrl: apiUrl });
  console.log(`Photos:  ${library.photoCount} in ${library.photoDirectory}`);
  console.log(`App:     http://localhost:${appPort} (the first load compiles the app)\n`);

  await runMetro(['dev/browser', '--web', '--localhost', '--port', String(appPort)], {
    BROWSER: process.env.BROWSER ?? 'none',
    // Skips the download of React Native DevTools and the LAN announcement, which only phones use.
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_LIBRARY_URL: library.url,
  });
  await Promise.all([library.close(), server?.close()]);
}

async function runPhoneBuild({ apiPort, appPort }: Ports): Promise<void> {
  const lanAddress = findLanAddress();
  const publicUrl = `http://${lanAddress}:${apiPort}`;
  const server = await startApiServer({ host: '0.0.0.0', port: apiPort, publicUrl });
  console.log(`Metro:   http://${lanAddress}:${appPort} (open it in the development build)\n`);

  await runMetro(['dev/phone', '--dev-client', '--port', String(appPort)], {
    EXPO_PUBLIC_API_PORT: String(apiPort),
  });
  await server?.close();
}

async function runTarget(target: string | undefined): Promise<void> {
  if (target !== 'browser' && target !== 'phone') {
    throw new Error(`target must be "browser" or "phone", received "${target}"`);
  }
  const ports = {
    apiPort: await readFreePort('DEV_API_PORT', 3000),
    appPort: await readFreePort('DEV_APP_PORT', 8081),
  };
  await (target === 'browser' ? runBrowserPreview(ports) : runPhoneBuild(ports));
}

try {
  await runTarget(process.argv[2]);
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
