import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { createAccessPolicies } from './access/accessPolicies';
import { addAccountRoutes } from './accounts/accountRoutes';
import { addAiPreviewRoutes, addAiRoutes } from './ai/aiRoutes';
import { addAuthRoutes } from './auth/authRoutes';
import type { ServerDependencies } from './dependencies';
import { addEntitlementRoutes } from './entitlements/entitlementRoutes';
import { addHealthRoutes } from './health/healthRoutes';
import { drainConnectionsOnClose } from './http/drainConnections';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { registerOpenApi } from './http/openApi';
import { ignoreContentTypeWithoutBody, logResponse } from './http/requestHooks';
import { addAssociationRoutes } from './links/associationRoutes';
import { addLinkRoutes } from './links/linkRoutes';
import { addNoteRoutes } from './notes/noteRoutes';
import { addPhotoRoutes } from './photos/photoRoutes';
import { addPreviewRoutes } from './previews/previewRoutes';
import { registerRequestRateLimit } from './rateLimits/requestRateLimit';
import { addResultRoutes } from './results/resultRoutes';
import { addReviewerRoutes } from './reviewers/reviewerRoutes';
import { addShareRoutes } from './shares/shareRoutes';
import { addStateRoutes } from './state/stateRoutes';
import { addVoteRoutes } from './votes/voteRoutes';

/** A manifest of 1,000 photos with the longest host hints is about 1 MB. */
const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;
const SOCKET_INACTIVITY_TIMEOUT_MS = 60_000;

const ROUTE_GROUPS = [
  addHealthRoutes,
  addAuthRoutes,
  addAccountRoutes,
  addShareRoutes,
  addPhotoRoutes,
  addPreviewRoutes,
  addReviewerRoutes,
  addStateRoutes,
  addVoteRoutes,
  addNoteRoutes,
  addResultRoutes,
  addEntitlementRoutes,
  addAiRoutes,
  addAiPreviewRoutes,
  addLinkRoutes,
  addAssociationRoutes,
];

/** Builds the API without listening. The caller owns `dependencies` and closes them. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { TRUSTED_PROXIES } = dependencies.settings;
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const server = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: TRUSTED_PROXIES.length > 0 ? TRUSTED_PROXIES : false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.addHook('onRequest', ignoreContentTypeWithoutBody);
  server.addHook('onResponse', logResponse);
  drainConnectionsOnClose(server);
  await registerOpenApi(server);
  await registerRequestRateLimit(server, dependencies);

  const access = createAccessPolicies(dependencies);
  for (const addRoutes of ROUTE_GROUPS) {
    // Each group has its own scope, so its body parsers and plugins affect no other group.
    server.register(async (scope) => addRoutes(scope, { dependencies, access }));
  }
  return server;
}
