import { setTimeout } from 'node:timers/promises';

import { errorCodeSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from '@shortroll/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

const MAX_RECORDED_REQUESTS = 10_000;

export const faultSchema = z.object({
  /** Matches every method when omitted. */
  method: z.string().toUpperCase().optional(),
  /** The source of a regular expression that is tested against the path without its query. */
  path: z.string().default(''),
  /** How many requests are affected. Unlimited when omitted. */
  count: z.int().min(1).optional(),
  /** How many matching requests pass before the first one is affected. */
  skipCount: z.int().min(0).default(0),
  /** A delay before the request is handled. `clearFaults` ends it early. */
  delayMs: z.int().min(0).default(0),
  /** `drop_response` handles the request, then closes the connection without a response. */
  effect: z.enum(['fail', 'closed', 'drop_response']).optional(),
  /** The status and the error code of `fail`. Each defaults to a value that matches the other. */
  status: z.int().min(400).max(599).optional(),
  code: errorCodeSchema.optional(),
});
export type Fault = z.input<typeof faultSchema>;
type ActiveFault = z.output<typeof faultSchema> & { matchCount: number };

interface RecordedRequest {
  method: string;
  path: string;
}

export interface FaultInjector {
  addFault(fault: Fault): void;
  clearFaults(): void;
  /** The latest API requests, from the oldest to the newest. */
  listRequests(): RecordedRequest[];
}

function getErrorCode({ effect, code, status }: ActiveFault): ErrorCode {
  if (effect === 'closed') {
    return 'closed';
  }
  const codeOfStatus = errorCodeSchema.options.find(
    (name) => STATUS_BY_ERROR_CODE[name] === status,
  );
  return code ?? codeOfStatus ?? 'internal_error';
}

/** Adds hooks that apply faults to every route outside `/dev/`. */
export function installFaultInjector(server: FastifyInstance): FaultInjector {
  let faults: ActiveFault[] = [];
  let delayController = new AbortController();
  const requests: RecordedRequest[] = [];
  const requestsWithoutResponse = new WeakSet<FastifyRequest>();

  function selectFault({ method, path }: RecordedRequest): ActiveFault | undefined {
    const fault = faults.find(
      (candidate) =>
        (candidate.method ?? method) === method &&
        new RegExp(candidate.path).test(path) &&
        candidate.matchCount < candidate.skipCount + (candidate.count ?? Infinity),
    );
    if (!fault) {
      return undefined;
    }
    fault.matchCount += 1;
    return fault.matchCount > fault.skipCount ? fault : undefined;
  }

  server.addHook('onRequest', async (request, reply) => {
    const recordedRequest = { method: request.method, path: request.url.replace(/\?.*/, '') };
    if (recordedRequest.path.startsWith('/dev/')) {
      return;
    }
    if (requests.push(recordedRequest) > MAX_RECORDED_REQUESTS) {
      requests.shift();
    }
    const fault = selectFault(recordedRequest);
    if (!fault) {
      return;
    }
    // The timer rejects only when `clearFaults` aborts it.
    await setTimeout(fault.delayMs, undefined, { signal: delayController.signal }).catch(() => {});
    if (fault.effect === 'drop_response') {
      requestsWithoutResponse.add(request);
    } else if (fault.effect) {
      const code = getErrorCode(fault);
      const status = fault.status ?? STATUS_BY_ERROR_CODE[code];
      return reply.code(status).send({ code, message: 'Injected fault' });
    }
  });

  server.addHook('onSend', async (request) => {
    if (requestsWithoutResponse.has(request)) {
      request.socket.destroy();
    }
  });

  return {
    addFault(fault) {
      faults.push({ ...faultSchema.parse(fault), matchCount: 0 });
    },
    clearFaults() {
      faults = [];
      delayController.abort();
      delayController = new AbortController();
    },
    listRequests: () => [...requests],
  };
}
