import { setTimeout } from 'node:timers/promises';
import pTimeout from 'p-timeout';
import Type from 'typebox';
import { Compile } from 'typebox/compile';
import { ApiError } from '../errors.js';

// The largest bodies are a photo of about 1 MB and a search result of about 400 KB.
const MAX_BODY_BYTES = 5 * 1024 * 1024;
const TRANSIENT_STATUSES = [500, 502, 503, 504];
const RETRY_DELAY_MS = 100;

// An error's free text can quote the request, so only identifiers are read.
const IdentifierSchema = Type.Optional(Type.String({ pattern: '^\\w{1,64}$' }));
const ReasonsSchema = Type.Optional(
  Type.Array(Type.Object({ reason: IdentifierSchema })),
);
const googleErrorValidator = Compile(
  Type.Object({
    error: Type.Object({
      status: IdentifierSchema,
      details: ReasonsSchema,
      errors: ReasonsSchema,
    }),
  }),
);
const appleErrorValidator = Compile(Type.Object({ errorCode: Type.Integer() }));

type UpstreamRequest = RequestInit & { signal: AbortSignal };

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
function getErrorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }
  return 'code' in error ? String(error.code) : getErrorCode(error.cause);
}

/**
 * Runs `call` until `deadline` aborts. A library's error is reduced to its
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
    if (error instanceof ApiError) {
      throw error;
    }
    throw deadline.aborted
      ? new ApiError('upstream_timeout', `${serviceName} request timed out`)
      : new ApiError('upstream_failed', `${serviceName} request failed`, {
          reason: getErrorCode(error),
        });
  }
}

async function readBody(
  serviceName: string,
  response: Response,
): Promise<Buffer> {
  const stream: AsyncIterable<Uint8Array> | null = response.body;
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) {
      throw new ApiError(
        'upstream_failed',
        `${serviceName} returned a body of over ${MAX_BODY_BYTES} bytes`,
      );
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Sends an idempotent request and buffers the response, whatever its status.
 * A transient server error is retried once.
 */
export function fetchUpstream(
  serviceName: string,
  url: string,
  request: UpstreamRequest,
): Promise<UpstreamResponse> {
  return callUpstream(serviceName, request.signal, async () => {
    let response = await fetch(url, request);
    if (TRANSIENT_STATUSES.includes(response.status)) {
      await response.body?.cancel();
      await setTimeout(RETRY_DELAY_MS);
      response = await fetch(url, request);
    }
    return {
      serviceName,
      status: response.status,
      contentType: response.headers.get('Content-Type') ?? '',
      body: await readBody(serviceName, response),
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

/** Returns the error code in a response from Google or Apple, such as API_KEY_INVALID. */
export function getErrorReason({ body }: UpstreamResponse): string | undefined {
  const error = parseJson(body, googleErrorValidator)?.error;
  if (!error) {
    return parseJson(body, appleErrorValidator)?.errorCode.toString();
  }
  const { errors = [], details = [], status } = error;
  return [...errors, ...details].find(({ reason }) => reason)?.reason ?? status;
}

export function assertSuccess(response: UpstreamResponse): void {
  if (response.status >= 300) {
    throw new ApiError(
      'upstream_failed',
      `${response.serviceName} returned status ${response.status}`,
      { reason: getErrorReason(response) },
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
