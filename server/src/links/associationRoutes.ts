import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { HttpError } from '../http/httpError';
import { addRoute, type RouteContext } from '../http/route';

/** The files with which iOS and Android verify that review links may open the app. */
export function addAssociationRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): void {
  const { settings } = dependencies;

  addRoute(server, {
    method: 'GET',
    url: '/.well-known/apple-app-site-association',
    summary: 'Get the association file for iOS universal links',
    access: access.anyone,
    rateLimit: false,
    response: z.unknown(),
    async handleRequest() {
      if (settings.APPLE_APP_ID === undefined) {
        throw new HttpError('not_found', 'APPLE_APP_ID is not configured');
      }
      return {
        applinks: { details: [{ appIDs: [settings.APPLE_APP_ID], components: [{ '/': '/r/*' }] }] },
      };
    },
  });

  addRoute(server, {
    method: 'GET',
    url: '/.well-known/assetlinks.json',
    summary: 'Get the association file for Android app links',
    access: access.anyone,
    rateLimit: false,
    response: z.unknown(),
    async handleRequest() {
      if (settings.ANDROID_CERTIFICATE_FINGERPRINTS.length === 0) {
        throw new HttpError('not_found', 'ANDROID_CERTIFICATE_FINGERPRINTS is not configured');
      }
      const target = {
        namespace: 'android_app',
        package_name: settings.ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    },
  });
}
