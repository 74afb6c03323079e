import { ensureSamplePhotos } from '../../dev/photoLibrary/samples/ensureSamplePhotos';
import { startAppServer } from './appServer';

/** Builds what all workers share. Returns the teardown function. */
export default async function prepareTestRun(): Promise<() => Promise<void>> {
  await ensureSamplePhotos();
  const appServer = await startAppServer();
  process.env.E2E_APP_URL = appServer.url;
  return appServer.close;
}
