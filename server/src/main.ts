import type { Logger } from 'pino';

import { createServer } from './createServer';
import { closeDatabase } from './database/database';
import { migrateDatabase } from './database/migrateDatabase';
import { createDependencies } from './dependencies';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { checkSettingPaths } from './settingPaths';
import { parseSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function waitForStopSignal(): Promise<NodeJS.Signals> {
  // The listeners stay, because npm forwards a signal that the process group already received.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

function exitWithError(error: unknown): never {
  createLogger('error', process.stderr).error({ err: error }, 'Server failed');
  process.exit(1);
}

/** Node would print these errors without redaction. */
function handleProcessErrors(logger: Logger): void {
  process.on('uncaughtException', exitWithError);
  // graphile-worker does not await the query that ends a job. Its rejection during a database
  // outage must not end the process; `unlockStaleJobs` runs the job again.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));
}

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  await checkSettingPaths(settings);
  const logger = createLogger(settings.LOG_LEVEL);
  handleProcessErrors(logger);
  const dependencies = await createDependencies(settings, logger);
  await migrateDatabase(dependencies.database, logger);

  const stopSignal = waitForStopSignal();
  const worker = settings.PROCESS_ROLE === 'api' ? null : await startWorker(dependencies);
  const server = settings.PROCESS_ROLE === 'worker' ? null : await createServer(dependencies);
  const url = await server?.listen({ host: settings.HOST, port: settings.PORT });
  logger.info({ role: settings.PROCESS_ROLE, url }, 'Started');

  logger.info({ signal: await stopSignal }, 'Shutting down');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([server?.close(), worker?.stop()]);
  await dependencies.photoAnalyzer.close();
  await closeDatabase(dependencies.database);
}

await runServer().catch(exitWithError);
