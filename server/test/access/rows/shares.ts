import { randomUUID } from 'node:crypto';

import { createJpeg } from '../../support/testImages';
import { ANY_HOST, SHARE_HOST, SHARE_MEMBER, type AccessRow } from '../accessRow';

export const ACCESS_ROWS: AccessRow[] = [
  {
    route: 'POST /shares',
    expected: ANY_HOST,
    createRequest: ({ share }) => ({
      body: { id: randomUUID(), projectId: randomUUID(), title: 'Trip', photos: share.photos },
    }),
  },
  {
    route: 'PATCH /shares/:shareId',
    expected: SHARE_HOST,
    createRequest: () => ({ body: { title: 'Trip' } }),
  },
  { route: 'DELETE /shares/:shareId', expected: SHARE_HOST },
  { route: 'POST /shares/:shareId/activate', expected: SHARE_HOST },
  { route: 'POST /shares/:shareId/revoke', expected: SHARE_HOST },
  { route: 'POST /shares/:shareId/reopen', expected: SHARE_HOST },
  { route: 'POST /shares/:shareId/rotate', expected: SHARE_HOST },
  {
    route: 'PUT /shares/:shareId/photos',
    expected: SHARE_HOST,
    createRequest: ({ share }) => ({ body: { photos: share.photos } }),
  },
  {
    route: 'PUT /shares/:shareId/previews/:photoId',
    expected: SHARE_HOST,
    createRequest: async () => ({ body: await createJpeg() }),
  },
  { route: 'GET /shares/:shareId/missing-previews', expected: SHARE_HOST },
  { route: 'DELETE /shares/:shareId/previews', expected: SHARE_HOST },
  { route: 'GET /shares/:shareId/previews/:photoId', expected: SHARE_MEMBER },
  { route: 'GET /shares/:shareId/thumbnails/:photoId', expected: SHARE_MEMBER },
  { route: 'GET /shares/:shareId/state', expected: SHARE_MEMBER },
  {
    route: 'POST /shares/:shareId/rounds',
    expected: SHARE_HOST,
    createRequest: ({ share }) => ({ body: { roundNumber: 2, photoIds: share.photoIds } }),
  },
  {
    route: 'PUT /shares/:shareId/shortlist',
    expected: SHARE_HOST,
    createRequest: ({ share }) => ({ body: { photoIds: share.photoIds } }),
  },
  { route: 'DELETE /shares/:shareId/shortlist', expected: SHARE_HOST },
];
