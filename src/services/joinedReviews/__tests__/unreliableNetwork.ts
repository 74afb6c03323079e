import { ApiError } from '@/api/apiError';
import type { ApiClient } from '@/api/client';

export const NETWORK_FAULTS = [
  'none',
  'drop_request',
  'drop_response',
  'duplicate',
  'delay',
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** Applies `faults` to the requests in turn. A delayed request or a duplicate waits to be delivered. */
export function createUnreliableNetwork(reliableClient: ApiClient) {
  let remainingFaults: NetworkFault[] = [];
  const delayedRequests: (() => Promise<unknown>)[] = [];

  async function applyNextFault<Body>(sendRequest: () => Promise<Body>): Promise<Body> {
    const fault = remainingFaults.shift() ?? 'none';
    if (fault === 'duplicate' || fault === 'delay') {
      delayedRequests.push(sendRequest);
    }
    if (fault === 'none' || fault === 'duplicate') {
      return sendRequest();
    }
    if (fault === 'drop_response') {
      await sendRequest().catch(() => undefined);
    }
    throw new ApiError('timeout', null, `Injected fault: ${fault}`);
  }

  const apiClient: ApiClient = {
    getUrl: reliableClient.getUrl,
    sendRequest: (request) => applyNextFault(() => reliableClient.sendRequest(request)),
    fetchJson: (request, schema) => applyNextFault(() => reliableClient.fetchJson(request, schema)),
  };

  /** `index` wraps around, so any number selects a waiting request. */
  async function deliverDelayedRequest(index: number) {
    const [sendRequest] = delayedRequests.splice(index % delayedRequests.length, 1);
    await sendRequest?.().catch(() => undefined);
  }

  return {
    apiClient,
    deliverDelayedRequest,
    setFaults(faults: readonly NetworkFault[]) {
      remainingFaults = [...faults];
    },
    async deliverRemainingInReverse() {
      while (delayedRequests.length > 0) {
        await deliverDelayedRequest(delayedRequests.length - 1);
      }
    },
  };
}
