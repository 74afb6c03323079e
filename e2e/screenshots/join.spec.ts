import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { submitJoinForm } from '../support/reviewer';

const REFUSALS = [
  { state: 'unknown-code', code: 'invitation_not_found', message: 'We couldn’t find that review' },
  { state: 'closed', code: 'closed', message: 'This review is closed' },
  { state: 'full', code: 'review_full', message: 'This review is full' },
  { state: 'rate-limited', code: 'join_rate_limited', message: 'Too many wrong codes' },
] as const;

test('accessibility: join review', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;

  await getButton(page, 'Join review').click();
  await expect(page.getByRole('heading', { name: 'Join a review' })).toBeVisible();
  await captureState(page, 'join', 'empty');

  await submitJoinForm(page, 'K7M', '');
  await expect(page.getByText('Enter the 6-character code')).toBeVisible();
  await captureState(page, 'join', 'invalid');

  for (const { state, code, message } of REFUSALS) {
    server.addFault({ method: 'POST', path: '/shares/join', effect: 'fail', code, count: 1 });
    await submitJoinForm(page, 'K7M4QX');
    await expect(page.getByText(message)).toBeVisible();
    await captureState(page, 'join', state);
  }

  await device.setOffline(true);
  await submitJoinForm(page, 'K7M4QX');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureState(page, 'join', 'offline');

  await device.pushRoute(`/r/${'0'.repeat(32)}`);
  await expect(page.getByText('Invitation link added')).toBeVisible();
  await captureState(page, 'join', 'prefilled');

  await device.pushRoute('/reviews/unknown');
  await expect(page.getByText('You haven’t joined this review')).toBeVisible();
  await captureState(page, 'reviewer', 'not-joined');
});
