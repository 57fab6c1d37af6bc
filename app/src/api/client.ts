import type { AnswerOf, BodyOf, CallKey, Calls, ParamsOf, QueryOf } from '@inhopp/contract/calls';
import type { ProblemBody } from '@inhopp/contract/problems';
import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { timing } from '@/config/timing';
import { checkServer, reportServer } from '@/services/connectivity';
import { type LocalFile, multipartOf } from '@/services/localFile';
import { serverAddress } from '@/services/serverAddress';
import { currentToken } from '@/services/token';
import { createSignal } from '@/utils/signal';
import { RequestError } from './requestError';
import { cacheResponse, cachedResponse } from './etagCache';

interface Extras {
  /** How much of an upload is sent, from 0 to 1. */
  onProgress?: (share: number) => void;
}

type If<K extends CallKey, Field extends string, Then> =
  Calls[K] extends Record<Field, unknown> ? Then : unknown;

type ImageCall = { download: `image/${string}` };

type Options<K extends CallKey> = Extras &
  (K extends `${string}:${string}` ? { params: ParamsOf<K> } : unknown) &
  If<K, 'query', { query: QueryOf<K> }> &
  If<K, 'body', { body: BodyOf<K> }> &
  If<K, 'idempotent', { idempotencyKey?: string }> &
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
  idempotencyKey?: string;
  params?: Record<string, string>;
  query?: object;
  body?: object;
  file?: LocalFile;
  responseType?: 'blob';
}

const signInRefused = createSignal<RequestError>();
export const onSignInRefused = signInRefused.listen;

const isGatewayFailure = (status: number): boolean => status >= 502 && status <= 504;

/** A Wi-Fi network's sign-in page answers 200 to anything. No call of ours answers with a page. */
const isIntercepted = ({ status, headers }: AxiosResponse): boolean =>
  status < 300 && String(headers['content-type']).startsWith('text/html');

async function exchange(config: AxiosRequestConfig): Promise<AxiosResponse> {
  const suspicion = setTimeout(checkServer, timing.suspicion);
  try {
    const response = await axios.request({
      ...config,
      validateStatus: null,
      transitional: { clarifyTimeoutError: true },
    });
    if (isIntercepted(response)) throw new AxiosError('Intercepted', AxiosError.ERR_NETWORK);
    reportServer(!isGatewayFailure(response.status));
    return response;
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    reportServer(false);
    throw new RequestError(error.code === 'ETIMEDOUT' ? 'timed_out' : 'offline');
  } finally {
    clearTimeout(suspicion);
  }
}

function refusalOf({ status, data }: AxiosResponse<ProblemBody | undefined>): RequestError {
  // A proxy in front of the server answers with a page of its own.
  if (typeof data?.code !== 'string')
    return new RequestError(isGatewayFailure(status) ? 'unavailable' : 'server_error', status);
  return new RequestError(data.code, status, data);
}

/** Makes one of the contract's calls. Rejects with a RequestError. */
export async function request<K extends CallKey>(
  call: K,
  ...[options]: OptionsArgument<K>
): Promise<Answer<K>> {
  const { params, query, body, file, responseType, idempotencyKey, onProgress } = (options ??
    {}) as AnyOptions;
  const [method, path] = call.split(' ') as [string, string];
  const token = currentToken();
  const answerKey = JSON.stringify([call, params, query]);
  const earlier = cachedResponse(answerKey);

  const response = await exchange({
    method,
    baseURL: serverAddress() ?? undefined,
    url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? '')),
    params: query,
    responseType,
    data: file ? await multipartOf(file, body) : body,
    timeout: file ? timing.upload : timing.request,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      ...(earlier && { 'If-None-Match': earlier.tag }),
      // Android refuses a form under axios's default type. Each platform adds the boundary.
      ...(file && { 'Content-Type': 'multipart/form-data' }),
    },
    onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
  });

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
