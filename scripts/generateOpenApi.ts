import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { createServer } from '@shortroll/server/createServer';
import { createDependencies } from '@shortroll/server/dependencies';
import { createLogger } from '@shortroll/server/logger';
import { parseSettings } from '@shortroll/server/settings';
import { format, resolveConfig } from 'prettier';

const OUTPUT_PATH = fileURLToPath(new URL('../docs/openapi.json', import.meta.url));

// The server handles no request here, so it connects to none of these addresses.
const settings = parseSettings({
  DATABASE_URL: 'postgres://shortroll.invalid',
  PUBLIC_URL: 'https://shortroll.invalid',
  SECRET_KEY: 'x'.repeat(32),
  SMTP_URL: 'smtp://shortroll.invalid',
  MAIL_FROM: 'hello@shortroll.invalid',
});
const server = await createServer(await createDependencies(settings, createLogger('silent')));
await server.ready();
const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
await writeFile(OUTPUT_PATH, await format(JSON.stringify(server.swagger()), formatOptions));
await server.close();
console.log(`Wrote ${OUTPUT_PATH}`);
