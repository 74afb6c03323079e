import { createPhotoAccess } from '../photoAccess';
import * as mediaLibrary from './support/fakeExpoMediaLibrary';

jest.mock('expo-media-library', () => jest.requireActual('./support/fakeExpoMediaLibrary'));

const FULL_ACCESS = { status: 'granted', accessPrivileges: 'all' };
const NOT_ASKED = { status: 'undetermined', accessPrivileges: 'none' };

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function createObservedAccess(permissionResponse = FULL_ACCESS) {
  mediaLibrary.getPermissionsAsync.mockResolvedValue(permissionResponse);
  const access = createPhotoAccess();
  const listener = jest.fn();
  const removeListener = access.addChangeListener(listener);
  await flushPromises();
  return { access, listener, removeListener };
}

beforeEach(() => {
  jest.clearAllMocks();
  mediaLibrary.getPermissionsAsync.mockResolvedValue(FULL_ACCESS);
  mediaLibrary.requestPermissionsAsync.mockResolvedValue(FULL_ACCESS);
});

it.each([
  ['granted', 'all', 'granted'],
  ['granted', 'limited', 'limited'],
  ['denied', 'none', 'denied'],
  ['undetermined', 'none', 'undetermined'],
])('maps status %s with privileges %s to %s', async (status, accessPrivileges, expected) => {
  mediaLibrary.getPermissionsAsync.mockResolvedValue({ status, accessPrivileges });

  expect(await createPhotoAccess().getPermission()).toBe(expected);
});

it('requests read access to photos only', async () => {
  await createPhotoAccess().requestPermission();

  expect(mediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo']);
});

it('omits the undeclared video permission from the limited access picker', async () => {
  await createPhotoAccess().presentLimitedAccessPicker();

  expect(mediaLibrary.presentPermissionsPicker).toHaveBeenCalledWith(['photo']);
});

it('notifies listeners after the limited access picker', async () => {
  const { access, listener } = await createObservedAccess();

  await access.presentLimitedAccessPicker();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('forwards a native change event', async () => {
  const { listener } = await createObservedAccess();

  mediaLibrary.addListener.mock.lastCall?.[0]();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not observe the library before the permission is requested', async () => {
  await createObservedAccess(NOT_ASKED);

  expect(mediaLibrary.addListener).not.toHaveBeenCalled();
});

it('starts observing once the permission is granted', async () => {
  const { access } = await createObservedAccess(NOT_ASKED);

  await access.requestPermission();

  expect(mediaLibrary.addListener).toHaveBeenCalledTimes(1);
});

it('stops observing when the last listener is removed', async () => {
  const { removeListener } = await createObservedAccess();

  removeListener();

  expect(mediaLibrary.removeSubscription).toHaveBeenCalledTimes(1);
});

it('does not observe for a listener that is removed during the permission check', async () => {
  const removeListener = createPhotoAccess().addChangeListener(jest.fn());

  removeListener();
  await flushPromises();

  expect(mediaLibrary.addListener).not.toHaveBeenCalled();
});
