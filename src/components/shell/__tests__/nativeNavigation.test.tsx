import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createTestProject } from '@test/support/testProject';

async function renderProjectRoute(subpath: string) {
  const services = await createTestServices();
  const { projectId } = await createTestProject(services);
  const path = `/projects/${projectId}${subpath}`;
  return { path, ...(await renderApp({ services, initialUrl: path })) };
}

function openReviewLink() {
  return act(async () => router.navigate('/r/token'));
}

/** One value for each stack that contains the project's screen, outermost first. */
function listGestureFlags() {
  const [, ...projectScreens] = screen.UNSAFE_getAllByType(ScreenStackItem);
  return projectScreens.map(({ props }) => props.gestureEnabled !== false);
}

it('hides an open dialog when a link opens another screen', async () => {
  const services = await createTestServices();
  await createTestProject(services, { title: 'Wedding' });
  await renderApp({ services });
  await pressButton(/options for Wedding/i);
  await pressButton('Delete project');

  await openReviewLink();

  expect(screen.UNSAFE_getAllByType(Modal).map(({ props }) => props.visible)).not.toContain(true);
});

if (Platform.OS === 'ios') {
  it.each(['', '/compare', '/results/pager'])(
    'disables swipe-back at subpath "%s"',
    async (subpath) => {
      await renderProjectRoute(subpath);

      expect(listGestureFlags()).toEqual([false, false]);
    },
  );

  it('enables swipe-back on a project screen that a tab opened directly', async () => {
    await renderProjectRoute('/history/1');

    expect(listGestureFlags()).toEqual([true, true]);
  });
} else {
  it('gives the back button to a linked screen and not to the selection beneath it', async () => {
    const { path, getPathname } = await renderProjectRoute('/grid');
    await pressButton('Select');
    await openReviewLink();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(getPathname()).toBe(path);
  });
}
