import { createTestServices, renderApp } from '@test/support/renderApp';
import { runAndSettle } from '@test/support/runAndSettle';
import { createTestProject } from '@test/support/testProject';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Photo } from '@/database/photoRepository';
import { getPhoto, replacePhotos } from '@/store/projectStore';

export async function renderProject({ photoCount = 3, subpath = '' } = {}) {
  const services = await createTestServices();
  const project = await createTestProject(services, { photoCount });
  const app = await renderApp({ services, initialUrl: `/projects/${project.projectId}${subpath}` });

  function updatePhoto(index: number, changes: Partial<Photo>) {
    const photo = getPhoto(project.store.getState(), project.photoIds[index]);
    act(() => replacePhotos(project.store, [{ ...photo, ...changes }]));
  }

  return { ...app, ...project, updatePhoto };
}

export function pressControl(label: string | RegExp) {
  return runAndSettle(() => fireEvent.press(screen.getByLabelText(label)));
}
