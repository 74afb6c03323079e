import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestServices, renderApp } from '@test/support/renderApp';
import { createTestJoinedReview } from '@test/support/testJoinedReview';
import { createTestProject } from '@test/support/testProject';

describe('tab bar', () => {
  it('starts on the Projects tab', async () => {
    await renderApp();

    expect(screen.getByRole('tab', { name: 'Projects' })).toBeSelected();
  });

  it('opens the pressed tab', async () => {
    const { getPathname } = await renderApp();

    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(getPathname()).toBe('/settings');
  });
});

describe('not-found route', () => {
  it('leads to Projects', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/unknown/path' });

    await userEvent.press(screen.getByRole('button', { name: 'Go to Projects' }));

    expect(screen.getByRole('tab', { name: 'Projects' })).toBeSelected();
    expect(getPathname()).toBe('/');
  });
});

describe('top bar', () => {
  it('goes back to Projects from a screen that a link opened', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/settings/privacy' });

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(getPathname()).toBe('/');
  });
});

describe('routes with an id', () => {
  it('shows a project that is pushed over another project', async () => {
    const services = await createTestServices();
    const wedding = await createTestProject(services, { title: 'Wedding' });
    const trip = await createTestProject(services, { title: 'Trip' });
    await renderApp({ services, initialUrl: `/projects/${wedding.projectId}/notes` });

    await act(async () => router.push(`/projects/${trip.projectId}/grid`));

    expect(await screen.findByText('Trip')).toBeOnTheScreen();
  });

  it('shows a review that is pushed over another review', async () => {
    const services = await createTestServices();
    const firstReview = await createTestJoinedReview(services, { photoCount: 2 });
    const secondReview = await createTestJoinedReview(services, { photoCount: 4 });
    await services.preferences.updatePreferences({ hasSeenSwipeTutorial: true });
    await renderApp({ services, initialUrl: `/reviews/${firstReview.shareId}` });

    await act(async () => router.push(`/reviews/${secondReview.shareId}`));

    expect(await screen.findByText('0 of 4 voted')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  async function doubleTapButton(name: string | RegExp) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
    await act(async () => fireEvent.press(button));
  }

  it('opens one sign-in screen', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/settings' });
    await doubleTapButton(/^Sign in/);

    await act(async () => router.back());

    expect(getPathname()).toBe('/settings');
  });
});
