import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createProPlatform } from '@test/support/testPro';
import { createTestProject } from '@test/support/testProject';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import type { CloudPlan } from '@/services/cloudAnalysis/cloudPlan';

const HOUR_MS = 3_600_000;

/** The fake image processor decodes both photos as flat images, which measure as blurry. */
async function renderAiReview({ isPro = false } = {}) {
  const services = await createTestServices(isPro ? await createProPlatform() : undefined);
  const project = await createTestProject(services, { photoCount: 2 });
  const app = await renderApp({ services, initialUrl: `/projects/${project.projectId}/ai-review` });
  return { ...app, ...project };
}

async function startDeviceRun(buttonName = 'Check 2 photos') {
  await pressButton(buttonName);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function renderStalledDeviceRun() {
  const { platform } = await renderAiReview();
  const { decodeAsset } = platform.imageProcessor;
  platform.imageProcessor.decodeAsset = (assetId, maxLongEdge) =>
    assetId === 'asset-0' ? decodeAsset(assetId, maxLongEdge) : new Promise(() => {});
  await startDeviceRun();
}

async function renderCloudOption(planOverrides: Partial<CloudPlan> = {}) {
  const app = await renderAiReview({ isPro: true });
  const { cloudAnalysis } = app.services;
  const quota = { remainingCount: 0, resetsAt: Date.now() + 5 * HOUR_MS };
  const plan = {
    photoIds: app.photoIds,
    uploadPhotoIds: app.photoIds,
    deferredCount: 0,
    quota,
    ...planOverrides,
  };
  fireEvent.press(screen.getByRole('radio', { name: /^Cloud/ }));
  return {
    ...app,
    plan,
    planAnalysis: jest.spyOn(cloudAnalysis, 'planAnalysis').mockResolvedValue(plan),
    startAnalysis: jest.spyOn(cloudAnalysis, 'startAnalysis').mockResolvedValue(),
  };
}

describe('on-device', () => {
  test('returns to Review with the hints and a summary', async () => {
    const { getPathname, projectId } = await renderAiReview();

    await startDeviceRun();

    expect(getPathname()).toBe(`/projects/${projectId}`);
    expect(screen.getByText('AI review finished 2 blurry')).toBeOnTheScreen();
    expect(screen.getByText('AI: skip · Looks blurry')).toBeOnTheScreen();
  });

  test('shows its progress in the Review toolbar', async () => {
    await renderStalledDeviceRun();

    await pressButton('Keep reviewing');

    expect(screen.getByRole('button', { name: 'AI review, 50% done' })).toBeOnTheScreen();
  });

  test('offers the remaining photos after a stop', async () => {
    await renderStalledDeviceRun();

    await pressButton('Stop');

    expect(screen.getByRole('button', { name: 'Check 1 more photo' })).toBeOnTheScreen();
  });

  test('labels a not-checked photo in Review with its cause', async () => {
    const { platform } = await renderAiReview();
    platform.photoLibrary.cloudAssetIds.add('asset-0');

    await startDeviceRun();

    expect(screen.getByText('Not checked · Still in iCloud')).toBeOnTheScreen();
  });

  test('retries the not-checked photos', async () => {
    const { platform } = await renderAiReview();
    platform.photoLibrary.cloudAssetIds.add('asset-0');
    await startDeviceRun();
    platform.photoLibrary.cloudAssetIds.clear();
    await pressButton('AI review');

    await startDeviceRun('Check again');

    expect(screen.getByRole('radio', { name: 'Flagged blurry 2' })).toBeOnTheScreen();
  });
});

describe('cloud', () => {
  test('opens Pro for a free user', async () => {
    const { getPathname } = await renderAiReview();

    await pressButton(/^Cloud/);

    expect(getPathname()).toBe('/pro');
  });

  test('opens Pro when the entitlement has ended', async () => {
    const { getPathname, planAnalysis } = await renderCloudOption();
    planAnalysis.mockRejectedValue(new ApiError('pro_required', 403, 'Refunded'));

    await pressButton('Check 2 photos in the cloud');

    expect(getPathname()).toBe('/pro');
  });

  test('is disabled with a notice while offline', async () => {
    const { platform } = await renderCloudOption();

    act(() => platform.networkMonitor.setValue(false));

    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check 2 photos in the cloud' })).toBeDisabled();
  });

  test('starts after consent', async () => {
    const { startAnalysis, projectId, plan } = await renderCloudOption();
    await pressButton('Check 2 photos in the cloud');

    await pressButton('Upload and check');

    expect(startAnalysis).toHaveBeenCalledWith(projectId, plan);
  });

  test('starts nothing when the consent sheet is closed', async () => {
    const { startAnalysis } = await renderCloudOption();
    await pressButton('Check 2 photos in the cloud');

    await pressButton('Close');

    expect(startAnalysis).not.toHaveBeenCalled();
  });

  test('keeps the consent sheet open when an on-device run finishes', async () => {
    const { services, projectId } = await renderCloudOption();
    await pressButton('Check 2 photos in the cloud');

    await act(() =>
      Promise.all([
        services.deviceAnalysis.runAnalysis(projectId),
        jest.advanceTimersByTimeAsync(100),
      ]),
    );

    expect(screen.getByRole('button', { name: 'Upload and check' })).toBeOnTheScreen();
  });

  test('separates uploaded from reused previews in the consent sheet', async () => {
    await renderCloudOption({ uploadPhotoIds: ['photo-1'] });

    await pressButton('Check 2 photos in the cloud');

    expect(screen.getByText('Upload 1 preview?')).toBeOnTheScreen();
    expect(screen.getByText('1 shared preview is reused')).toBeOnTheScreen();
  });

  test('states the remaining quota and its reset time when none is left', async () => {
    await renderCloudOption({ photoIds: [], uploadPhotoIds: [], deferredCount: 2 });

    await pressButton('Check 2 photos in the cloud');

    expect(
      screen.getByText(/^0 of 2,000 cloud checks left today. The limit resets in 5 hours/),
    ).toBeOnTheScreen();
  });
});
