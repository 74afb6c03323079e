import { expect, test } from './support/fixtures';
import { seedProject } from './support/seedProject';

test('preview keeps the database across a restart', async ({ openDevice }) => {
  const device = await openDevice();
  await seedProject(device, { title: 'Lakeside wedding' });

  await device.restartApp();

  const projects = await device.page.evaluate(() =>
    window.services.database.queryRows('SELECT title FROM projects'),
  );
  expect(projects).toEqual([{ title: 'Lakeside wedding' }]);
});

test('preview keeps a resized JPEG across a restart', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.evaluate(async () => {
    const { imageProcessor } = window.services.platform;
    const image = await imageProcessor.decodeAsset('Lakeside wedding/wedding_01.jpg', 300);
    await image.saveJpeg('cache/previews/photo.jpg', { width: 300, height: 200 }, 0.7);
  });

  await device.restartApp();

  const width = await device.page.evaluate(async () => {
    const uri = await window.services.platform.fileStore.getDisplayUri('cache/previews/photo.jpg');
    const response = await fetch(uri!);
    return (await createImageBitmap(await response.blob())).width;
  });
  expect(width).toBe(300);
});

test('preview reads pixels and runs the face model in airplane mode', async ({ openDevice }) => {
  const device = await openDevice();
  const { photos } = await seedProject(device, { photoCount: 1 });
  await device.setAirplaneMode(true);

  const lengths = await device.page.evaluate(async (assetId) => {
    const { imageProcessor, modelRunner } = window.services.platform;
    const image = await imageProcessor.decodeAsset(assetId, 10);
    const { data } = await image.readPixels({ width: 10, height: 10 });
    const faceModel = await modelRunner.loadFaceModel();
    const { logits, regressors } = await faceModel.runInference(new Float32Array(192 * 192 * 3));
    return { pixels: data.length, logits: logits.length, regressors: regressors.length };
  }, photos[0]!.assetId);

  expect(lengths).toEqual({ pixels: 400, logits: 2304, regressors: 36_864 });
});

test('preview explains why a second tab cannot open', async ({ openDevice }) => {
  const { page } = await openDevice();
  const secondTab = await page.context().newPage();

  await secondTab.goto('/');

  await expect(secondTab.getByText('Shortroll is open in another tab')).toBeVisible();
});

test('preview keeps the API unreachable across a restart while offline', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice();
  await device.setOffline(true);
  await device.restartApp();

  const errorCode = await device.page.evaluate(() =>
    window.services.session.requestCode('offline@example.com', 'en').catch((error) => error.code),
  );

  expect(errorCode).toBe('network_error');
  expect(() => server.getSignInCode('offline@example.com')).toThrow();
});

test('preview shows the sign-in code beside the phone on a wide window', async ({
  openDevice,
  server,
}) => {
  const { page } = await openDevice();
  await page.evaluate(() => window.services.session.requestCode('panel@example.com', 'en'));

  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();

  await expect(page.getByText(server.getSignInCode('panel@example.com'))).toBeVisible();
  await expect(page.frameLocator('iframe').getByText('No projects yet')).toBeVisible();
});
