import type { AnswerOf, BodyOf, CallKey, Calls, ParamsOf, QueryOf } from '@inhopp/contract/calls';
import type { ProblemBody } from '@inhopp/contract/problems';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { timing } from '@/config/timing';
import { isOnline } from '@/services/connectivity';
import { type LocalFile, multipartOf } from '@/services/localFile';
import { currentToken } from '@/services/token';
import { createSignal } from '@/utils/signal';
import { exchange, isGatewayFailure } from './exchange';
import { keyFor, lostAnswer } from './lostAnswer';
import { RequestError } from './requestError';
import { cacheResponse, cachedResponse } from './etagCache';

interface Extras {
  /** How much of an upload is sent, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** For a POST that only reads, or a write with retries of its own: no key, and no repeat. */
  once?: boolean;
  /** Without one, a write gets a key of its own. */
  idempotencyKey?: string;
}

type If<K extends CallKey, Field extends string, Then> =
  Calls[K] extends Record<Field, unknown> ? Then : unknown;

type ImageCall = { download: `image/${string}` };

type Options<K extends CallKey> = Extras &
  (K extends `${string}:${string}` ? { params: ParamsOf<K> } : unknown) &
  If<K, 'query', { query: QueryOf<K> }> &
  If<K, 'body', { body: BodyOf<K> }> &
  If<K, 'uploadBytes', { file: LocalFile }> &
  (Calls[K] extends ImageCall ? { responseType: 'blob' } : unknown);

type OptionsArgument<K extends CallKey> =
  Extras extends Options<K> ? [options?: Options<K>] : [options: Options<K>];

/** A download is read as text, unless it is an image. */
type Answer<K extends CallKey> = Calls[K] extends ImageCall
  ? Blob
  : Calls[K] extends { download: string }
    ? string
    : AnswerOf<K>;

interface AnyOptions extends Extras {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  file?: LocalFile;
  responseType?: 'blob';
}

const signInRefused = createSignal<RequestError>();
export const onSignInRefused = signInRefused.listen;

function refusalOf({ status, data }: AxiosResponse<ProblemBody | undefined>): RequestError {
  // A proxy in front of the server answers with a page of its own.
  if (typeof data?.code !== 'string')
    return new RequestError(isGatewayFailure(status) ? 'unavailable' : 'server_error', status);
  return new RequestError(data.code, status, data);
}

/** The server does a write once for each key, so one that gets no answer is simply sent again. */
async function write(
  config: AxiosRequestConfig,
  timeout: number,
  identity: string,
  key = keyFor(identity),
): Promise<AxiosResponse> {
  const wasOnline = isOnline();
  const keyed = { ...config, headers: { ...config.headers, 'Idempotency-Key': key } };
  try {
    const response = await exchange(keyed, timeout, wasOnline ? timing.writeRepeats : []);
    if (isGatewayFailure(response.status)) throw refusalOf(response);
    return response;
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    const code = error.code === 'offline' && wasOnline ? 'no_answer' : error.code;
    throw new RequestError(code, error.status, error.details, lostAnswer(identity, key));
  }
}

/** Makes one of the contract's calls. Rejects with a RequestError. */
export async function request<K extends CallKey>(
  call: K,
  ...[options]: OptionsArgument<K>
): Promise<Answer<K>> {
  const { params, query, body, file, responseType, idempotencyKey, once, onProgress } = (options ??
    {}) as AnyOptions;
  const [method, path] = call.split(' ') as [string, string];
  const timeout = file ? timing.upload : timing.request;
  const token = currentToken();
  const answerKey = JSON.stringify([call, params, query]);
  const earlier = cachedResponse(answerKey);

  const config: AxiosRequestConfig = {
    method,
    url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? '')),
    params: query,
    responseType,
    data: file ? await multipartOf(file, body) : body,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(earlier && { 'If-None-Match': earlier.tag }),
      // Android refuses a form under axios's default type. Each platform adds the boundary.
      ...(file && { 'Content-Type': 'multipart/form-data' }),
    },
    onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
  };
  const response = await (method === 'GET' || once
    ? exchange(config, timeout)
    : write(config, timeout, JSON.stringify([answerKey, body]), idempotencyKey));

  const tokenNow = currentToken();
  // An answer to the previous user must reach none of the next user's stores.
  if (token && tokenNow && token !== tokenNow) throw new RequestError('signed_out', 401);
  if (earlier && response.status === 304) return earlier.data as Answer<K>;
  if (response.status < 300) {
    cacheResponse(answerKey, response);
    return response.status === 204 ? (undefined as Answer<K>) : response.data;
  }

  const refusal = refusalOf(response);
  if (refusal.status === 401 && token && token === tokenNow) signInRefused.emit(refusal);
  throw refusal;
}
