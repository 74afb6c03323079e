/** The dev server runs on the same computer as Metro, whose `hostUri` is `<host>:<port>`. */
export function getDevApiUrl(hostUri: string | undefined, apiPort = '3000'): string {
  if (!hostUri) {
    throw new Error('hostUri is missing: start this entry point with `npm run dev:phone`');
  }
  return `http://${new URL(`http://${hostUri}`).hostname}:${apiPort}`;
}
