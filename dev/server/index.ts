export { createTemporaryDatabase, ensureDatabase, getDatabaseUrl } from './databases';
export type { Fault } from './faultInjector';
export { startDevServer, type DevServer, type DevServerOptions } from './startDevServer';
