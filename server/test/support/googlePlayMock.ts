import { generateKeyPairSync, randomUUID } from 'node:crypto';

import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { PRO_PRODUCT_ID } from '@shortroll/contract';
import fastify, { type FastifyInstance } from 'fastify';
import jsonwebtoken from 'jsonwebtoken';

import { createGooglePlayClient } from '../../src/entitlements/stores/googlePlayClient';

type ProductPurchase = androidpublisher_v3.Schema$ProductPurchase;

interface MockState {
  purchases: Map<string, ProductPurchase>;
  voidedPurchases: androidpublisher_v3.Schema$VoidedPurchase[];
  isUnavailable: boolean;
}

const PACKAGE_NAME = 'com.shortroll.app';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const PRODUCT_PATH = `/products/${PRO_PRODUCT_ID}/tokens/:token`;
const SERVICE_ACCOUNT_EMAIL = 'verifier@shortroll.invalid';
const ACCESS_TOKEN = 'mock-access-token';

export function generateServiceAccountKeys() {
  return generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function addTokenRoute(server: FastifyInstance, publicKey: string): void {
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, new URLSearchParams(body.toString())),
  );
  server.post<{ Body: URLSearchParams }>('/token', async ({ body }, reply) => {
    try {
      jsonwebtoken.verify(body.get('assertion') ?? '', publicKey, {
        issuer: SERVICE_ACCOUNT_EMAIL,
      });
      return { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 };
    } catch {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
  });
}

function addPurchaseRoutes(server: FastifyInstance, state: MockState): void {
  server.addHook('onRequest', async ({ headers }, reply) => {
    if (state.isUnavailable || headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      await reply.code(state.isUnavailable ? 503 : 401).send({ error: { message: 'Refused' } });
    }
  });
  server.get<{ Params: { token: string } }>(
    PRODUCT_PATH,
    async ({ params }, reply) =>
      state.purchases.get(params.token) ??
      reply.code(400).send({ error: { message: 'Invalid Value' } }),
  );
  server.post<{ Params: { token: string } }>(PRODUCT_PATH, async ({ params }, reply) => {
    const purchase = state.purchases.get(params.token.replace(/:acknowledge$/, ''));
    if (purchase?.acknowledgementState !== 0) {
      return reply.code(400).send({ error: { message: 'Invalid purchase state' } });
    }
    purchase.acknowledgementState = 1;
    return reply.code(204).send();
  });
  // One purchase a page, so that a client must follow the page tokens.
  server.get<{ Querystring: { token?: string } }>('/voidedpurchases', async ({ query }) => {
    const index = Number(query.token ?? 0);
    const hasNextPage = index + 1 < state.voidedPurchases.length;
    return {
      voidedPurchases: state.voidedPurchases.slice(index, index + 1),
      tokenPagination: hasNextPage ? { nextPageToken: String(index + 1) } : undefined,
    };
  });
}

/** Serves Google's OAuth token endpoint and the purchases API on loopback. */
export async function startGooglePlayMock() {
  const state: MockState = { purchases: new Map(), voidedPurchases: [], isUnavailable: false };
  const { publicKey, privateKey } = generateServiceAccountKeys();
  const server = fastify({ forceCloseConnections: true });
  addTokenRoute(server, publicKey);
  server.register(async (scope) => addPurchaseRoutes(scope, state), { prefix: PURCHASES_PATH });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  /** Replaces the origin of every request, because the library's token URL is a constant. */
  const fetchImplementation: typeof fetch = (url, options) => {
    const { pathname, search } = new URL(String(url));
    return fetch(origin + pathname + search, options);
  };

  return {
    state,
    close: () => server.close(),

    /** The production client, with explicit credentials. */
    createClient: (key = privateKey) =>
      createGooglePlayClient(PACKAGE_NAME, {
        email: SERVICE_ACCOUNT_EMAIL,
        key,
        transporterOptions: { fetchImplementation },
      }),

    addPurchase(fields: ProductPurchase = {}) {
      const purchaseToken = randomUUID();
      const purchase: ProductPurchase = {
        productId: PRO_PRODUCT_ID,
        orderId: `GPA.${randomUUID()}`,
        purchaseState: 0,
        acknowledgementState: 0,
        purchaseTimeMillis: String(Date.UTC(2025, 0, 1)),
        ...fields,
      };
      state.purchases.set(purchaseToken, purchase);
      return {
        purchase,
        receipt: { store: 'google_play', purchaseToken } as const,
        voidPurchase() {
          const voidedTimeMillis = String(Date.now());
          state.voidedPurchases.push({
            purchaseToken,
            orderId: purchase.orderId,
            voidedTimeMillis,
          });
        },
      };
    },
  };
}
