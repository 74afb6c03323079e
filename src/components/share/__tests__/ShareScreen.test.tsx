import type { HostShare } from '@shortroll/contract';
import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createTestProject } from '@test/support/testProject';
import { createTestSession, createTestShare } from '@test/support/testShare';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

async function renderShareScreen(share?: Partial<HostShare>) {
  const services = await createTestServices();
  const project = await createTestProject(services, { photoCount: 3 });
  await createTestSession(services);
  await services.decisions.applyDecisions(project.store, [
    { photoId: project.photoIds[0], decision: 'keep' },
    { photoId: project.photoIds[2], decision: 'skip' },
  ]);
  if (share) {
    await createTestShare(services, project, share);
  }
  const startShare = jest.spyOn(services.sharing, 'startShare').mockResolvedValue();
  const app = await renderApp({ services, initialUrl: `/projects/${project.projectId}/share` });
  return { ...app, ...project, startShare };
}

describe('set-up', () => {
  it('defaults to every photo for 7 days without AI suggestions', async () => {
    const { startShare, projectId, photoIds } = await renderShareScreen();

    await pressButton('Create link');

    expect(startShare).toHaveBeenCalledWith(projectId, { photoIds, expiryDays: 7, showAi: false });
  });

  it.each([
    [/All but skipped/, 2],
    [/Only kept/, 1],
  ])('with the scope %s shares the first %i photos', async (scopeName, photoCount) => {
    const { startShare, photoIds } = await renderShareScreen();
    fireEvent.press(await screen.findByRole('radio', { name: scopeName }));

    await pressButton('Create link');

    expect(startShare.mock.lastCall?.[1].photoIds).toEqual(photoIds.slice(0, photoCount));
  });

  it('is blocked with a notice while offline', async () => {
    const { platform } = await renderShareScreen();

    act(() => platform.networkMonitor.setValue(false));

    expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
  });

  it('creates no share when the sign-in is dismissed', async () => {
    const { services, startShare } = await renderShareScreen();
    await act(() => services.session.signOut());
    await pressButton('Create link');

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Create link' })).toBeEnabled();
    expect(startShare).not.toHaveBeenCalled();
  });

  it('does not replace a closed share when another account signs in to reopen it', async () => {
    const { services, startShare } = await renderShareScreen({ status: 'revoked' });
    await act(() => services.session.signOut());
    await pressButton('Share again');
    await pressButton('Create link');

    const account = { userId: 'other-user-id', email: 'other@example.com' };
    await act(async () => services.session.store.setState({ account }));
    await pressButton('Close');

    expect(await screen.findByText('Shared from another account')).toBeOnTheScreen();
    expect(startShare).not.toHaveBeenCalled();
  });

  it('saves a host hint', async () => {
    await renderShareScreen();
    await pressButton(/Hints for reviewers/);
    await pressButton('Add a hint to Photo 2');
    fireEvent.changeText(await screen.findByLabelText('Hint'), 'For the cover?');

    await pressButton('Save');

    expect(
      await screen.findByLabelText('Edit the hint on Photo 2: For the cover?'),
    ).toBeOnTheScreen();
  });
});

describe('an active share', () => {
  it.each([
    ['Copy review code K7M4QX', 'K7M4QX'],
    ['Copy link', 'https://shortroll.example/r/token'],
  ])('copies with the button "%s"', async (buttonName, expectedText) => {
    const { platform } = await renderShareScreen({});

    await pressButton(buttonName);

    expect(await platform.clipboard.getText()).toBe(expectedText);
  });

  it('passes the link and the code to the share sheet', async () => {
    const { platform } = await renderShareScreen({});
    const shareText = jest.spyOn(platform.shareSheet, 'shareText');

    await pressButton('Invite people');

    expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/\/r\/token\s.*K7M4QX/s));
  });

  it('revokes after a confirmation', async () => {
    const { services, projectId } = await renderShareScreen({});
    const revokeShare = jest.spyOn(services.sharing, 'revokeShare').mockResolvedValue();
    await pressButton('Close this review');

    await pressButton('Close review');

    await waitFor(() => expect(revokeShare).toHaveBeenCalledWith(projectId));
  });

  it('appears as expired once expiresAt has passed, without a poll', async () => {
    await renderShareScreen({ expiresAt: 1 });

    expect(await screen.findByText('This review has expired')).toBeOnTheScreen();
  });
});

it('offers to resume an upload that is not running', async () => {
  await renderShareScreen({ status: 'uploading' });

  expect(await screen.findByRole('button', { name: 'Resume upload' })).toBeEnabled();
});

describe('pull to refresh', () => {
  it('polls an active share', async () => {
    const { services, projectId } = await renderShareScreen({ status: 'active' });
    const refreshShare = jest.spyOn(services.sharing, 'refreshShare').mockResolvedValue();
    await screen.findByRole('button', { name: 'Invite people' });

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(refreshShare).toHaveBeenCalledWith(projectId);
  });
});
