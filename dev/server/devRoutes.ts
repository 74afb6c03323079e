import { accessCodeSchema, emailSchema, idSchema } from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { DataControls } from './dataControls';
import type { EntitlementControls } from './entitlementControls';
import { faultSchema, type Fault, type FaultInjector } from './faultInjector';
import type { MailSink } from './mailSink';

export type DevControls = DataControls &
  EntitlementControls &
  FaultInjector &
  Omit<MailSink, 'sendMail'>;

const emailFieldSchema = z.object({ email: emailSchema });
type EmailField = z.infer<typeof emailFieldSchema>;

/** Exposes the controls over HTTP, without authentication. */
export function addDevRoutes(server: FastifyInstance, controls: DevControls): void {
  server.get<{ Querystring: Partial<EmailField> }>(
    '/dev/sign-in-code',
    { schema: { querystring: emailFieldSchema.partial() } },
    async ({ query: { email } }) =>
      email ? { email, code: controls.getSignInCode(email) } : controls.getLatestSignInCode(),
  );

  server.post<{ Body: EmailField }>(
    '/dev/sessions',
    { schema: { body: emailFieldSchema } },
    ({ body }) => controls.signIn(body.email),
  );

  server.delete<{ Querystring: Partial<EmailField> }>(
    '/dev/sessions',
    { schema: { querystring: emailFieldSchema.partial() } },
    async ({ query }, reply) => {
      await controls.revokeSessions(query.email);
      return reply.code(204).send();
    },
  );

  server.post<{ Body: Fault }>(
    '/dev/faults',
    { schema: { body: faultSchema } },
    ({ body }, reply) => {
      controls.addFault(body);
      reply.code(204).send();
    },
  );

  server.delete('/dev/faults', (_request, reply) => {
    controls.clearFaults();
    reply.code(204).send();
  });

  server.post<{ Params: { shareId: string } }>(
    '/dev/shares/:shareId/expire',
    { schema: { params: z.object({ shareId: idSchema }) } },
    async ({ params }, reply) => {
      await controls.expireShare(params.shareId);
      return reply.code(204).send();
    },
  );

  server.post('/dev/access-codes', async () => ({ code: await controls.issueAccessCode() }));

  server.post<{ Params: { code: string } }>(
    '/dev/access-codes/:code/refund',
    { schema: { params: z.object({ code: accessCodeSchema }) } },
    async ({ params }, reply) => {
      await controls.refundEntitlement(params.code);
      return reply.code(204).send();
    },
  );

  server.get('/dev/files', () => controls.listStoredFiles());
}
