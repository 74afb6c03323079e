import { pressButton } from '@test/support/pressButton';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createTestJoinedReview } from '@test/support/testJoinedReview';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ApiError } from '@/api/apiError';

const LINK_TOKEN = '0123456789abcdef0123456789abcdef';

async function renderJoinScreen(initialUrl = '/join') {
  const services = await createTestServices();
  await services.preferences.updatePreferences({ displayName: 'Zoë' });
  const { shareId } = await createTestJoinedReview(services);
  const joinReview = jest.spyOn(services.joinedReviews, 'joinReview').mockResolvedValue(shareId);
  return { ...(await renderApp({ services, initialUrl })), shareId, joinReview };
}

function typeInvitation(text: string) {
  fireEvent.changeText(screen.getByLabelText('Code or link'), text);
}

describe('JoinScreen', () => {
  it('joins with a typed code and the remembered name', async () => {
    const { joinReview, shareId, getPathname } = await renderJoinScreen();
    typeInvitation('k7m-4qx');

    await pressButton('Join review');

    expect(joinReview).toHaveBeenCalledWith({ code: 'K7M4QX' }, 'Zoë');
    expect(getPathname()).toBe(`/reviews/${shareId}`);
  });

  it('takes the link from a pasted message', async () => {
    const { platform, joinReview } = await renderJoinScreen();
    await platform.clipboard.setText(`Help me pick! https://shortroll.example/r/${LINK_TOKEN}.`);

    await pressButton('Paste');
    await pressButton('Join review');

    expect(joinReview).toHaveBeenCalledWith({ link: `shortroll://r/${LINK_TOKEN}` }, 'Zoë');
  });

  it('keeps the typed code when the clipboard holds no invitation', async () => {
    const { platform } = await renderJoinScreen();
    await platform.clipboard.setText('See you on Saturday');
    typeInvitation('K7M');

    await pressButton('Paste');

    expect(screen.getByText(/no code or link to paste/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('K7M')).toBeOnTheScreen();
  });

  it('is prefilled by a deep link', async () => {
    await renderJoinScreen(`/r/${LINK_TOKEN}`);

    expect(screen.getByText('Invitation link added')).toBeOnTheScreen();
  });

  it('keeps the screen that a link interrupted', async () => {
    const { getPathname } = await renderJoinScreen('/new-project');
    await act(async () => router.push(`/r/${LINK_TOKEN}`));
    await pressButton('Join review');

    await act(async () => router.back());

    expect(getPathname()).toBe('/new-project');
  });

  it('opens no second copy of a review that is already open', async () => {
    const { getPathname, shareId } = await renderJoinScreen('/');
    await act(async () => router.push(`/reviews/${shareId}`));
    await act(async () => router.push(`/r/${LINK_TOKEN}`));
    await pressButton('Join review');

    await act(async () => router.back());

    expect(getPathname()).toBe('/');
  });

  it('reports an incomplete code and a blank name without a request', async () => {
    const { joinReview } = await renderJoinScreen();
    typeInvitation('K7M');
    fireEvent.changeText(screen.getByLabelText('Your name'), '  ');

    await pressButton('Join review');

    expect(screen.getByText(/Enter the 6-character code/)).toBeOnTheScreen();
    expect(screen.getByText(/Enter your name/)).toBeOnTheScreen();
    expect(joinReview).not.toHaveBeenCalled();
  });

  it.each([
    ['invitation_not_found', /We couldn’t find that review/],
    ['closed', 'This review is closed'],
    ['network_error', 'No connection'],
    ['review_full', 'This review is full'],
    ['join_rate_limited', 'Too many wrong codes'],
  ] as const)('explains the error %s', async (code, message) => {
    const { joinReview } = await renderJoinScreen();
    joinReview.mockRejectedValue(new ApiError(code, null, code));
    typeInvitation('K7M4QX');

    await pressButton('Join review');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
