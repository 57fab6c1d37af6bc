import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { timing } from '@/config/timing';
import { checkServer, reportServer } from '@/services/connectivity';
import { serverAddress } from '@/services/serverAddress';
import { RequestError } from './requestError';

export const isGatewayFailure = (status: number): boolean => status >= 502 && status <= 504;

export const pause = (ms: number): Promise<void> => new Promise((done) => setTimeout(done, ms));

/** A Wi-Fi network's sign-in page answers 200 to anything. No call of ours answers with a page. */
const isIntercepted = ({ status, headers }: AxiosResponse): boolean =>
  status < 300 && String(headers['content-type']).startsWith('text/html');

/** Undefined if no answer came. */
async function send(config: AxiosRequestConfig): Promise<AxiosResponse | undefined> {
  try {
    const baseURL = serverAddress() ?? undefined;
    const response = await axios.request({ ...config, baseURL, validateStatus: null });
    return isIntercepted(response) ? undefined : response;
  } catch (error) {
    if (axios.isAxiosError(error)) return undefined;
    throw error;
  }
}

const isAnswer = (response?: AxiosResponse): boolean =>
  !!response && !isGatewayFailure(response.status);

/** Sends a request, and again after each of the pauses for as long as the server does not answer. */
export async function exchange(
  config: AxiosRequestConfig,
  timeout: number,
  pauses: readonly number[] = [],
): Promise<AxiosResponse> {
  // Timed here, because Android reports its own time-out as a network error.
  const deadline = new AbortController();
  const { signal } = deadline;
  const timers = [
    setTimeout(checkServer, timing.suspicion),
    setTimeout(() => deadline.abort(), timeout),
  ];
  try {
    let response = await send({ ...config, signal });
    for (const ms of pauses) {
      if (isAnswer(response) || signal.aborted) break;
      checkServer();
      await pause(ms);
      response = await send({ ...config, signal });
    }
    reportServer(isAnswer(response));
    if (!response) throw new RequestError(signal.aborted ? 'timed_out' : 'offline');
    return response;
  } finally {
    timers.forEach(clearTimeout);
  }
}
