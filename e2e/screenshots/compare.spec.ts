import { captureState, captureWhenVisible } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { runDeviceAnalysis } from '../support/hints';
import { selectFilter } from '../support/pager';
import { seedProject } from '../support/seedProject';

/** Makes groups of 3, 2 and 2 photos in any library. The first of each is the sharpest. */
const GROUPING_SCRIPT = `
  UPDATE photos SET taken_at = 60000 * ((sort_index > 2) + (sort_index > 4)) + sort_index;
  INSERT INTO photo_analyses (photo_id, source, measurements)
    SELECT id, 'device', json_object('source', 'device', 'blurScore', sort_index * 0.09,
      'perceptualHash', '0000000000000000', 'faceCount', 2)
    FROM photos;`;

test('accessibility: compare', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await seedProject(device, { photoCount: 7 });
  await device.updateSettings({ missingAssetIds: [photos[6]!.assetId] });
  await page.evaluate(
    (script) =>
      window.services.database.runTransaction((transaction) => transaction.runScript(script)),
    GROUPING_SCRIPT,
  );
  await runDeviceAnalysis(page, projectId);

  await device.pushRoute(`/projects/${projectId}`);
  await selectFilter(page, 'Similar group');
  await getButton(page, 'Show photo 6').click();
  await captureWhenVisible(page, 'compare', 'entry', 'AI: keep');

  await getButton(page, 'Compare').click();
  await captureWhenVisible(page, 'compare', 'large-group', 'Keep all 3');

  await getButton(page, 'Keep this, skip the rest').click();
  await captureWhenVisible(page, 'compare', 'pair', 'Group 2 of 3');

  const firstFrame = page.getByTestId('compare-frame').first();
  await firstFrame.dblclick();
  await expect(firstFrame).toHaveAttribute('style', /scale\(2\.5\)/);
  await captureState(page, 'compare', 'zoomed');

  await getButton(page, 'Previous group').click();
  await captureWhenVisible(page, 'compare', 'decided', 'Group 1 of 3');

  await getButton(page, 'Next group').click();
  await getButton(page, 'Next group').click();
  await captureWhenVisible(page, 'compare', 'missing-original', 'Missing original');

  await getButton(page, 'Keep both').click();
  await captureWhenVisible(page, 'compare', 'last-group', 'That was the last group');

  await getButton(page, 'Compare 1 undecided group').click();
  await getButton(page, 'Keep both').click();
  await captureWhenVisible(page, 'compare', 'finished', 'All groups decided');
});

test('accessibility: compare without groups', async ({ openDevice }) => {
  const device = await openDevice();
  const { projectId } = await seedProject(device, { photoCount: 1 });
  await device.pushRoute(`/projects/${projectId}/compare`);
  await captureWhenVisible(device.page, 'compare', 'no-groups', 'Run AI review');
});
