import { ANYONE, type AccessRow } from '../accessRow';

export const ACCESS_ROWS: AccessRow[] = [
  { route: 'GET /health', expected: ANYONE },
  { route: 'GET /ready', expected: ANYONE },
  { route: 'GET /r/:linkToken', expected: ANYONE },
  { route: 'GET /.well-known/apple-app-site-association', expected: ANYONE },
  { route: 'GET /.well-known/assetlinks.json', expected: ANYONE },
];
