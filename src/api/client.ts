import { API_TIMEOUT_MS } from '@shortroll/contract';
import axios, { AxiosError, isAxiosError, isCancel } from 'axios';
import type { ZodType } from 'zod';

import { ApiError, createResponseError } from './apiError';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  token?: string;
  query?: Record<string, string | number>;
  body?: unknown;
  signal?: AbortSignal;
}

/** Both request methods reject with `ApiError`, or with axios's cancellation error on abort. */
export interface ApiClient {
  getUrl(path: string): string;
  /** For routes that answer 204. */
  sendRequest(request: ApiRequest): Promise<void>;
  fetchJson<Body>(request: ApiRequest, responseSchema: ZodType<Body>): Promise<Body>;
}

export function createAuthorizationHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function convertAxiosError(error: AxiosError): ApiError {
  if (error.response) {
    return createResponseError(error.response.status, error.response.data);
  }
  const code = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error';
  return new ApiError(code, null, error.message);
}

export function createApiClient(baseUrl: string): ApiClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: API_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function fetchResponse(request: ApiRequest): Promise<{ status: number; data: unknown }> {
    try {
      return await httpClient.request({
        method: request.method,
        url: request.path,
        params: request.query,
        data: request.body,
        headers: request.token === undefined ? {} : createAuthorizationHeader(request.token),
        signal: request.signal,
      });
    } catch (error) {
      throw !isCancel(error) && isAxiosError(error) ? convertAxiosError(error) : error;
    }
  }

  return {
    getUrl: (path) => httpClient.getUri({ url: path }),

    async sendRequest(request) {
      const { status, data } = await fetchResponse(request);
      // A captive portal answers 200 with a page, which must not count as an acknowledgement.
      if (status !== 204) {
        throw createResponseError(status, data);
      }
    },

    async fetchJson(request, responseSchema) {
      const { status, data } = await fetchResponse(request);
      const result = responseSchema.safeParse(data);
      if (!result.success) {
        throw createResponseError(status, data);
      }
      return result.data;
    },
  };
}
