import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import cors from '@fastify/cors';
import { createServer } from '@shortroll/server/createServer';
import { migrateDatabase } from '@shortroll/server/database/migrateDatabase';
import { createDependencies, type ServerDependencies } from '@shortroll/server/dependencies';
import { startWorker } from '@shortroll/server/jobs/worker';
import { createLogger } from '@shortroll/server/logger';
import { parseSettings, type Settings } from '@shortroll/server/settings';

import { createCannedAnalyzer } from './cannedAnalyzer';
import { createTemporaryDatabase } from './databases';
import { createDataControls } from './dataControls';
import { addDevRoutes, type DevControls } from './devRoutes';
import { createEntitlementControls } from './entitlementControls';
import { createFakeAppStore } from './fakeAppStore';
import { installFaultInjector } from './faultInjector';
import { createMailSink } from './mailSink';

const CORS_OPTIONS = { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 3600 };

export interface DevServerOptions {
  /** Defaults to a temporary database, which `close` drops. */
  databaseUrl?: string;
  /** Defaults to a temporary directory, which `close` deletes. */
  storageDirectory?: string;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** The origin of review links. Defaults to the listening address. */
  publicUrl?: string;
  /** Prints sign-in codes, warnings and errors. */
  isVerbose?: boolean;
  /** False leaves every job to `runPendingJobs`. */
  hasWorker?: boolean;
  /** True runs cloud AI on the real models. The default returns canned measurements. */
  hasRealAnalyzer?: boolean;
  settings?: Partial<Settings>;
  /** Receives the production dependencies, and returns the ones to use in place of the defaults. */
  overrideDependencies?(dependencies: ServerDependencies): Partial<ServerDependencies>;
}

export interface DevServer extends DevControls {
  url: string;
  dependencies: ServerDependencies;
  close(): Promise<void>;
}

/** Functions that release resources. They run in reverse order. */
type CleanupStack = (() => Promise<unknown>)[];

async function runCleanups(cleanups: CleanupStack): Promise<void> {
  for (const runCleanup of cleanups.splice(0).reverse()) {
    await runCleanup();
  }
}

async function createDevSettings(
  options: DevServerOptions,
  cleanups: CleanupStack,
): Promise<Settings> {
  let { databaseUrl, storageDirectory } = options;
  if (databaseUrl === undefined) {
    const database = await createTemporaryDatabase();
    cleanups.push(database.drop);
    databaseUrl = database.url;
  }
  if (storageDirectory === undefined) {
    const directory = await mkdtemp(join(tmpdir(), 'shortroll-storage-'));
    cleanups.push(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
    storageDirectory = directory;
  }
  await mkdir(storageDirectory, { recursive: true });

  const settings = parseSettings({
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    LOG_LEVEL: options.isVerbose ? 'warn' : 'silent',
    PUBLIC_URL: 'http://shortroll.invalid',
    SECRET_KEY: 'a-secret-key-for-development-only',
    SMTP_URL: 'smtp://shortroll.invalid',
    MAIL_FROM: 'Shortroll <hello@shortroll.invalid>',
  });
  return { ...settings, ...options.settings };
}

async function startServices(
  options: DevServerOptions,
  cleanups: CleanupStack,
): Promise<DevServer> {
  const { host = '127.0.0.1', port = 0, isVerbose = false, hasWorker = true } = options;
  const settings = await createDevSettings(options, cleanups);
  const mailSink = createMailSink(isVerbose);
  const productionDependencies = await createDependencies(
    settings,
    createLogger(settings.LOG_LEVEL),
  );
  const dependencies: ServerDependencies = {
    ...productionDependencies,
    mailer: mailSink,
    storeClients: { app_store: createFakeAppStore(), google_play: null },
    photoAnalyzer: options.hasRealAnalyzer
      ? productionDependencies.photoAnalyzer
      : createCannedAnalyzer(),
    ...options.overrideDependencies?.(productionDependencies),
  };
  cleanups.push(() => dependencies.database.$client.end());
  cleanups.push(() => dependencies.photoAnalyzer.close());
  await migrateDatabase(dependencies.database, dependencies.logger);
  if (hasWorker) {
    const worker = await startWorker(dependencies);
    cleanups.push(() => worker.stop());
  }

  const server = await createServer(dependencies);
  await server.register(cors, CORS_OPTIONS);
  const controls: DevControls = {
    ...createDataControls(dependencies),
    ...createEntitlementControls(dependencies),
    ...installFaultInjector(server),
    getSignInCode: mailSink.getSignInCode,
    getLatestSignInCode: mailSink.getLatestSignInCode,
  };
  addDevRoutes(server, controls);
  server.addHook('preClose', async () => {
    controls.clearFaults();
    server.server.closeAllConnections();
  });
  cleanups.push(() => server.close());

  const url = await server.listen({ host, port });
  // The port is known only now.
  settings.PUBLIC_URL = options.publicUrl ?? url;
  return { ...controls, url, dependencies, close: () => runCleanups(cleanups) };
}

/** Starts the real API and worker in this process, with a mail sink and the `/dev/` controls. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const cleanups: CleanupStack = [];
  try {
    return await startServices(options, cleanups);
  } catch (error) {
    await runCleanups(cleanups);
    throw error;
  }
}
