import type { ShareRow } from '../shares/shareTables';

/** The share's columns as they were when the request was authorised. */
export type ShareSnapshot = Pick<ShareRow, 'id' | 'status' | 'expiresAt' | 'version'>;

export interface Host {
  role: 'host';
  userId: string;
}

export interface ShareHost extends Host {
  share: ShareSnapshot;
}

export interface ShareReviewer {
  role: 'reviewer';
  reviewerId: string;
  share: ShareSnapshot;
}

export type ShareMember = ShareHost | ShareReviewer;
