import { renderApp } from '@test/support/renderApp';
import { runAndSettle } from '@test/support/runAndSettle';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { PhotoHint } from '@/database/photoRepository';

import { pressControl, renderProject } from './renderProject';

const HINT: PhotoHint = {
  source: 'device',
  blurScore: 0.9,
  faceCount: 2,
  similarGroup: 'group-1',
  similarGroupSize: 3,
  rankInGroup: 0,
  suggestion: 'none',
  reason: null,
};

describe('decisions', () => {
  it('keeps the photo on a right swipe', async () => {
    await renderProject();

    await runAndSettle(() =>
      fireGestureHandler(getByGestureTestId('swipe'), [{ translationX: 0 }, { translationX: 300 }]),
    );

    expect(screen.getByLabelText('Kept 1')).toBeOnTheScreen();
  });

  it('skips the photo on a screen reader action', async () => {
    await renderProject();
    const photo = screen.getByLabelText('Photo 1 of 3, Undecided');

    await runAndSettle(() =>
      fireEvent(photo, 'accessibilityAction', { nativeEvent: { actionName: 'skip' } }),
    );

    expect(screen.getByLabelText('Skipped 1')).toBeOnTheScreen();
  });

  it('plays a haptic for a decision', async () => {
    const { platform } = await renderProject();
    const playEffect = jest.spyOn(platform.haptics, 'playEffect');

    await pressControl('Keep');

    expect(playEffect.mock.calls).toEqual([['impact']]);
  });

  it('returns to the first photo after two undos', async () => {
    await renderProject();
    await pressControl('Keep');
    await pressControl('Skip');

    await pressControl('Undo');
    await pressControl('Undo');

    expect(screen.getByLabelText('Photo 1 of 3, Undecided')).toBeOnTheScreen();
  });

  it('keeps the list when a decision takes a photo out of the filter', async () => {
    await renderProject();
    await pressControl('Undecided 3');

    await pressControl('Keep');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('reports a failed save at the photo that was not saved', async () => {
    const { services } = await renderProject();
    await pressControl('Got it');
    jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressControl('Keep');

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 1 of 3, Undecided')).toBeOnTheScreen();
  });

  it('shows the summary after the last photo', async () => {
    await renderProject({ photoCount: 1 });

    await pressControl('Keep');

    expect(screen.getByText('All decided')).toBeOnTheScreen();
  });

  it('ends the tutorial at the first decision', async () => {
    await renderProject();
    expect(screen.getByText('Got it')).toBeOnTheScreen();

    await pressControl('Keep');

    expect(screen.queryByText('Got it')).toBeNull();
  });

  it('counts kept photos against the target', async () => {
    const { services, projectId } = await renderProject();
    await act(() => services.projects.setTargetCount(projectId, 80));

    await pressControl('Keep');

    expect(screen.getByText('2 of 3 · 1 of 80 kept')).toBeOnTheScreen();
  });
});

it('hides the controls on a tap of the loaded photo', async () => {
  await renderProject();
  const nativeEvent = { source: { width: 4000, height: 3000 } };
  fireEvent(screen.getByTestId('full-image'), 'load', { nativeEvent });

  await runAndSettle(() => fireGestureHandler(getByGestureTestId('single-tap')));

  expect(screen.queryByLabelText('Keep')).toBeNull();
});

describe('photo details', () => {
  it('shows no face chip without a hint', async () => {
    await renderProject();

    expect(screen.queryByText(/faces?$/)).toBeNull();
  });

  it('shows a chip for each hint', async () => {
    const { updatePhoto } = await renderProject();

    updatePhoto(0, { hint: HINT });

    expect(screen.getAllByText(/^(Blurry|2 faces|3 similar)$/)).toHaveLength(3);
  });

  it('opens Compare at the similar group', async () => {
    const { updatePhoto, getSearchParams } = await renderProject();
    updatePhoto(0, { hint: HINT });

    await pressControl('3 similar');

    expect(getSearchParams()).toMatchObject({ group: 'group-1' });
  });

  it('shows votes as they arrive', async () => {
    const { updatePhoto } = await renderProject();

    updatePhoto(0, { keepVoteCount: 3, skipVoteCount: 1 });

    expect(screen.getByRole('img', { name: '3 keep, 1 skip' })).toBeOnTheScreen();
  });

  it('opens the notes of the photo', async () => {
    const { updatePhoto, getSearchParams, photoIds } = await renderProject();
    updatePhoto(0, { noteCount: 2 });

    await pressControl('2 notes');

    expect(getSearchParams()).toMatchObject({ photoId: photoIds[0] });
  });
});

describe('with 1,000 photos', () => {
  it('mounts at most five full-size images', async () => {
    await renderProject({ photoCount: 1000 });

    await pressControl('Show photo 9');

    const images = screen.getAllByTestId('full-image', { includeHiddenElements: true });
    expect(images.length).toBeLessThanOrEqual(5);
  });

  it('renders no image again when votes arrive', async () => {
    const { platform, updatePhoto } = await renderProject({ photoCount: 1000 });
    const getDisplayUri = jest.spyOn(platform.photoLibrary, 'getDisplayUri');

    updatePhoto(0, { keepVoteCount: 1 });

    expect(getDisplayUri).not.toHaveBeenCalled();
  });

  it('renders only the two new images for a decision', async () => {
    const { platform } = await renderProject({ photoCount: 1000 });
    const getDisplayUri = jest.spyOn(platform.photoLibrary, 'getDisplayUri');

    await pressControl('Keep');

    expect(getDisplayUri).toHaveBeenCalledTimes(2);
  });
});

it('reports a project that does not exist', async () => {
  await renderApp({ initialUrl: '/projects/deleted' });

  expect(await screen.findByText('Project not found')).toBeOnTheScreen();
});
