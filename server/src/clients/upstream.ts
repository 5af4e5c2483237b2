import pTimeout from 'p-timeout';
import { ApiError } from '../errors.js';

export interface UpstreamResponse {
  serviceName: string;
  status: number;
  contentType: string;
  body: Buffer;
}

/** The part of a compiled TypeBox schema that this module uses. */
export interface Validator<Value> {
  Check(value: unknown): value is Value;
}

/** Returns a system or library error code such as ECONNREFUSED. */
function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) {
    return 'no error code';
  }
  return 'code' in error ? String(error.code) : getErrorCode(error.cause);
}

/**
 * Runs `call` until `deadline` aborts. The original error is reduced to its
 * code because its message can hold a URL, a token or an email address.
 */
export async function callUpstream<Result>(
  serviceName: string,
  deadline: AbortSignal,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    deadline.throwIfAborted();
    return await pTimeout(call(), { milliseconds: Infinity, signal: deadline });
  } catch (error) {
    throw deadline.aborted
      ? new ApiError('upstream_timeout', `${serviceName} request timed out`)
      : new ApiError(
          'upstream_failed',
          `${serviceName} request failed (${getErrorCode(error)})`,
        );
  }
}

/** Sends a request and buffers the response, whatever its status. */
export function fetchUpstream(
  serviceName: string,
  url: string,
  init: RequestInit & { signal: AbortSignal },
): Promise<UpstreamResponse> {
  return callUpstream(serviceName, init.signal, async () => {
    const response = await fetch(url, init);
    return {
      serviceName,
      status: response.status,
      contentType: response.headers.get('Content-Type') ?? '',
      body: Buffer.from(await response.arrayBuffer()),
    };
  });
}

/** Returns the JSON in `bytes`, or undefined if it is malformed or fails `validator`. */
export function parseJson<Value>(
  bytes: Uint8Array,
  validator: Validator<Value>,
): Value | undefined {
  try {
    const value: unknown = JSON.parse(new TextDecoder().decode(bytes));
    return validator.Check(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

export function assertSuccess({ serviceName, status }: UpstreamResponse): void {
  if (status >= 300) {
    throw new ApiError(
      'upstream_failed',
      `${serviceName} returned status ${status}`,
    );
  }
}

/** Returns the JSON body of a successful response, else throws `upstream_failed`. */
export function readJson<Value>(
  response: UpstreamResponse,
  validator: Validator<Value>,
): Value {
  assertSuccess(response);
  const value = parseJson(response.body, validator);
  if (value === undefined) {
    throw new ApiError(
      'upstream_failed',
      `${response.serviceName} returned a malformed body`,
    );
  }
  return value;
}
