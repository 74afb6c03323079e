import { ANYONE, SHARE_HOST, SHARE_MEMBER, SHARE_REVIEWER, type AccessRow } from '../accessRow';

export const ACCESS_ROWS: AccessRow[] = [
  {
    route: 'POST /shares/join',
    expected: ANYONE,
    createRequest: ({ share }) => ({ body: { code: share.code, displayName: 'Jo' } }),
  },
  {
    route: 'POST /shares/:shareId/finish',
    expected: SHARE_REVIEWER,
    createRequest: () => ({ body: { roundNumber: 1 } }),
  },
  { route: 'DELETE /shares/:shareId/reviewers/:reviewerId', expected: SHARE_HOST },
  {
    route: 'PUT /shares/:shareId/votes/:photoId',
    expected: SHARE_REVIEWER,
    createRequest: () => ({ body: { value: 'keep' } }),
  },
  {
    route: 'POST /shares/:shareId/votes',
    expected: SHARE_REVIEWER,
    createRequest: ({ params }) => ({
      body: { votes: [{ photoId: params.photoId, value: 'keep', sequenceNumber: 1 }] },
    }),
  },
  {
    route: 'POST /shares/:shareId/notes',
    expected: SHARE_MEMBER,
    createRequest: ({ params }) => ({ body: { photoId: params.photoId, text: 'Lovely' } }),
  },
  { route: 'DELETE /notes/:noteId', expected: SHARE_MEMBER },
];
