import { createTestAssets } from '@test/fakes/fakePhotoLibrary';
import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createTestProject } from '@test/support/testProject';
import { screen } from '@testing-library/react-native';

async function renderAddPhotos({ projectPhotoCount = 2, libraryPhotoCount = 5 } = {}) {
  const services = await createTestServices();
  const { projectId, store } = await createTestProject(services, { photoCount: projectPhotoCount });
  services.platform.photoLibrary.assets = createTestAssets(libraryPhotoCount);
  await renderApp({ services, initialUrl: `/projects/${projectId}/add-photos` });
  return { store };
}

it('marks and disables the photos that the project has', async () => {
  await renderAddPhotos();

  expect(await screen.findAllByRole('checkbox', { name: /Added$/, disabled: true })).toHaveLength(
    2,
  );
});

it('adds only the photos that the project lacks', async () => {
  const { store } = await renderAddPhotos();
  await pressButton('Select all');

  await pressButton('Add 3 photos');

  expect(await screen.findByText('3 photos added')).toBeOnTheScreen();
  expect(store.getState().photoIds).toHaveLength(5);
});

it('counts the photos of the project toward the limit', async () => {
  await renderAddPhotos({ projectPhotoCount: 998, libraryPhotoCount: 1005 });

  await pressButton('Select all');

  expect(await screen.findByText('Add 2 photos')).toBeOnTheScreen();
});

it('explains that a project of 1,000 photos is full', async () => {
  await renderAddPhotos({ projectPhotoCount: 1000 });

  expect(await screen.findByText('This project is full')).toBeOnTheScreen();
});
