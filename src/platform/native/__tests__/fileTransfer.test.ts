import type { TransferRequest } from '@/platform';

import { createFileTransfer } from '../fileTransfer';
import { File, files, resetFileSystem, upload } from './support/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeExpoFileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));

const fileTransfer = createFileTransfer();
const request: TransferRequest = {
  url: 'https://api.example.com/previews/1',
  path: 'cache/previews/1.jpg',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
};

beforeEach(() => {
  resetFileSystem();
  upload.mockReset().mockResolvedValue({ status: 204, body: '' });
});

it('uploads with PUT in a foreground session', async () => {
  await fileTransfer.uploadFile(request);

  expect(upload).toHaveBeenCalledWith(
    'https://api.example.com/previews/1',
    expect.objectContaining({
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers: { Authorization: 'Bearer token' },
      signal: request.signal,
    }),
  );
});

it('resolves with the response of a refused upload', async () => {
  upload.mockResolvedValue({ status: 403, body: '{"code":"closed"}', headers: {} });

  expect(await fileTransfer.uploadFile(request)).toEqual({
    status: 403,
    body: '{"code":"closed"}',
  });
});

it('converts bigint progress to numbers', async () => {
  upload.mockImplementation(async (_url, options) => {
    options.onProgress({ bytesSent: 10n, totalBytes: 40n });
    return { status: 204, body: '' };
  });
  const onProgress = jest.fn();

  await fileTransfer.uploadFile({ ...request, onProgress });

  expect(onProgress).toHaveBeenCalledWith(10, 40);
});

it('stores a completed download at the requested path', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, destination) => destination.create());

  await fileTransfer.downloadFile(request);

  expect([...files.keys()]).toEqual(['file:///app/Caches/previews/1.jpg']);
});

it('leaves no file when a download fails midway', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, destination) => {
    destination.create();
    throw new Error('Connection reset');
  });

  await expect(fileTransfer.downloadFile(request)).rejects.toThrow('Connection reset');

  expect(files.size).toBe(0);
});
