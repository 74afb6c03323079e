import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/** Runs the production entry point in a child process, on a free loopback port. */
export function spawnServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: new URL('../..', import.meta.url),
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://shortroll.invalid',
      SECRET_KEY: 'x'.repeat(32),
      SMTP_URL: 'smtp://shortroll.invalid',
      MAIL_FROM: 'hello@shortroll.invalid',
      ...environment,
    },
  });
  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode], errorOutput]) => ({ exitCode, errorOutput }),
  );
  const start = new Promise<string>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"msg":"Started"')) {
        resolve(JSON.parse(line).url);
      }
    });
  });

  async function rejectOnExit(): Promise<never> {
    throw new Error(`The server process exited: ${(await exit).errorOutput}`);
  }

  return {
    child,
    waitForExit: () => exit,
    /** Resolves to the API's URL. */
    waitForStart: () => Promise.race([start, rejectOnExit()]),
  };
}
