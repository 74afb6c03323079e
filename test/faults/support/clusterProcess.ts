import { createRequestSender, type SendRequest } from '../../../server/test/support/apiClient';
import { spawnServerProcess } from '../../../server/test/support/serverProcess';

/** A production server process that can be stopped and started again, on a new port. */
export function createClusterProcess(environment: Record<string, string>) {
  let serverProcess: ReturnType<typeof spawnServerProcess> | null = null;
  let url = '';
  let output = '';
  let errorOutput = '';

  const sendRequest: SendRequest = (method, path, options) =>
    createRequestSender(url)(method, path, options);

  return {
    sendRequest,
    /** These two return the output since the last start. */
    getOutput: () => output,
    getErrorOutput: () => errorOutput,

    /** Does nothing unless the process is new or was stopped, so a crash is never concealed. */
    async start() {
      if (serverProcess) {
        return;
      }
      output = '';
      errorOutput = '';
      serverProcess = spawnServerProcess(environment);
      serverProcess.child.stdout.on('data', (chunk) => (output += chunk));
      serverProcess.child.stderr.on('data', (chunk) => (errorOutput += chunk));
      url = await serverProcess.waitForStart();
    },

    /** Returns the exit code. */
    async stop(signal: 'SIGTERM' | 'SIGKILL') {
      serverProcess?.child.kill(signal);
      const exit = await serverProcess?.waitForExit();
      serverProcess = null;
      // Later requests fail, and cannot reach another program that takes the port.
      url = '';
      return exit?.exitCode;
    },
  };
}
