import { screen, userEvent } from '@testing-library/react-native';

import { createFakePlatform } from '@test/fakes/fakePlatform';
import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createTestJoinedReview } from '@test/support/testJoinedReview';

async function createServicesWithUrlSpy() {
  const openUrl = jest.fn<Promise<void>, [string]>().mockResolvedValue();
  return { openUrl, services: await createTestServices(createFakePlatform({ openUrl })) };
}

it('opens the configured privacy policy', async () => {
  const { openUrl, services } = await createServicesWithUrlSpy();
  await renderApp({ services, initialUrl: '/settings' });

  await userEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));

  expect(openUrl).toHaveBeenCalledWith('https://example.com/privacy');
});

it('drafts a support email that names the app version', async () => {
  const { openUrl, services } = await createServicesWithUrlSpy();
  await renderApp({ services, initialUrl: '/settings' });

  await userEvent.press(screen.getByRole('link', { name: 'Contact support' }));

  expect(openUrl).toHaveBeenCalledWith(
    'mailto:support@example.com?subject=Shortroll%20support&body=%0D%0A%0D%0A%0D%0AShortroll%201.0.0',
  );
});

it('copies the support address when no mail app opens', async () => {
  const { openUrl, services } = await createServicesWithUrlSpy();
  openUrl.mockRejectedValue(new Error('Unable to open URL'));
  await renderApp({ services, initialUrl: '/settings' });

  await userEvent.press(screen.getByRole('link', { name: 'Contact support' }));

  expect(await screen.findByText(/No mail app is set up/)).toBeOnTheScreen();
  expect(await services.platform.clipboard.getText()).toBe('support@example.com');
});

it("names the share and the photo in a reviewer's report", async () => {
  const { openUrl, services } = await createServicesWithUrlSpy();
  const { shareId, photoIds } = await createTestJoinedReview(services, { photoCount: 1 });
  await renderApp({ services, initialUrl: `/reviews/${shareId}/notes?photoId=${photoIds[0]}` });

  await pressButton('Report');

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringContaining(`shareId%20${shareId}%0D%0AphotoId%20${photoIds[0]}`),
  );
});
