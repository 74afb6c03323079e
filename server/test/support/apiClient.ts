export interface RequestOptions {
  token?: string;
  /** A Buffer is sent as a JPEG, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export type SendRequest = ReturnType<typeof createRequestSender>;
type TestResponse = Awaited<ReturnType<SendRequest>>;

export function createRequestSender(baseUrl: string) {
  return async (method: string, path: string, { token, body, headers }: RequestOptions = {}) => {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'content-type': Buffer.isBuffer(body) ? 'image/jpeg' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const json = isJson ? JSON.parse(bytes.toString()) : undefined;
    return {
      status: response.status,
      /** The status, followed by the error code of a failure: `204` or `403 closed`. */
      outcome: response.status < 400 ? `${response.status}` : `${response.status} ${json?.code}`,
      headers: response.headers,
      bytes,
      body: json,
    };
  };
}

/** Returns the body of a set-up request, or throws when the request failed. */
export async function requireSuccess(pendingResponse: Promise<TestResponse>) {
  const { status, bytes, body } = await pendingResponse;
  if (status >= 400) {
    throw new Error(`Request failed with status ${status}: ${bytes.toString()}`);
  }
  return body;
}

export function countOutcomes(responses: TestResponse[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { outcome } of responses) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function runInParallel<Result>(count: number, runTask: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}
