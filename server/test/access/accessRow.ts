import type { ErrorCode } from '@shortroll/contract';

import type { AccessFixture } from './accessFixture';

type Outcome = 'allowed' | ErrorCode;
type StandardCaller =
  'anonymous' | 'host' | 'otherHost' | 'reviewer' | 'otherReviewer' | 'removedReviewer';

/** A further caller that a row does not name must get the outcome of `anonymous`. */
export type ExpectedOutcomes = Record<StandardCaller, Outcome> & Record<string, Outcome>;

interface RowRequest {
  /** Adds to, or replaces, the fixture's path parameters. */
  params?: Record<string, string>;
  body?: unknown;
}

export interface AccessRow {
  /** The method and the route pattern, as in `GET /shares/:shareId/state`. */
  route: string;
  expected: ExpectedOutcomes;
  createRequest?(fixture: AccessFixture): RowRequest | Promise<RowRequest>;
}

/** Each caller's function returns its bearer token. */
export type AccessCallers = Record<
  string,
  (fixture: AccessFixture) => string | undefined | Promise<string>
>;

/** The exports of a file in `rows/`. Every caller is tried on the rows of every file. */
export interface AccessModule {
  ACCESS_ROWS?: AccessRow[];
  ACCESS_CALLERS?: AccessCallers;
}

export const ANYONE: ExpectedOutcomes = {
  anonymous: 'allowed',
  host: 'allowed',
  otherHost: 'allowed',
  reviewer: 'allowed',
  otherReviewer: 'allowed',
  removedReviewer: 'allowed',
};

export const ANY_HOST: ExpectedOutcomes = {
  anonymous: 'unauthorized',
  host: 'allowed',
  otherHost: 'allowed',
  reviewer: 'unauthorized',
  otherReviewer: 'unauthorized',
  removedReviewer: 'unauthorized',
};

export const SHARE_MEMBER: ExpectedOutcomes = {
  anonymous: 'unauthorized',
  host: 'allowed',
  otherHost: 'not_found',
  reviewer: 'allowed',
  otherReviewer: 'not_found',
  removedReviewer: 'closed',
};

export const SHARE_HOST: ExpectedOutcomes = { ...SHARE_MEMBER, reviewer: 'forbidden' };
export const SHARE_REVIEWER: ExpectedOutcomes = { ...SHARE_MEMBER, host: 'forbidden' };
