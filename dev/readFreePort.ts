import { once } from 'node:events';
import { createServer } from 'node:net';

/** Returns the port in the environment variable, or `defaultPort`. Rejects when it is in use. */
export async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName] ?? defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be an integer between 1 and 65535, received "${value}"`);
  }
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port} is in use. Stop the process that uses it, or set ${variableName}.`,
    );
  }
  await once(server.close(), 'close');
  return port;
}
