import type { CallKey } from '@inhopp/contract/calls';
import { type ProblemCode, problems } from '@inhopp/contract/problems';
import type { ServerEvent } from '@inhopp/contract/socket';
import { afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync } from '@testing-library/react-native';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';
import { timing } from '@/config/timing';
import { showLanguage } from '@/i18n';
import { reportServer } from '@/services/connectivity';
import { saveServerAddress } from '@/services/serverAddress';
import { currentToken } from '@/services/token';
import { signOutVault, tokenVault } from '@/services/tokenVault';
import { completeSignIn, restoreSignIn, signOut } from '@/store/signIn';
import { resumeSignOuts } from '@/store/signOuts';
import { subscribeStores } from '@/store/subscriptions';
import { chainDirectory, maja } from './records';

subscribeStores();

interface Call {
  params: Record<string, string>;
  query: any;
  body: any;
  headers: any;
}

class Refused {
  constructor(
    readonly code: ProblemCode,
    readonly details: object,
  ) {}
}

/** For a handler to return. */
export const refuse = (code: ProblemCode, details = {}) => new Refused(code, details);

class ForeignPage {
  constructor(readonly status: number) {}
}

/** For a handler to return: the page of a proxy, or of a Wi-Fi network that wants a sign-in. */
export const foreignPage = (status: number) => new ForeignPage(status);

/** For a handler to call once it has saved. */
export function loseAnswer(): never {
  throw new AxiosError('Network Error', 'ERR_NETWORK');
}

/** Lets promises settle and the fake clock run. */
export const settle = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function returnToApp() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter((_, at) => !(results[at].value as any).remove.mock.calls.length);
  act(() => listening.forEach(([, listener]) => listener('active')));
  await settle();
}

const handlers = new Map<string, (call: Call) => unknown>();
let received: InternalAxiosRequestConfig[] = [];
let socket: FakeSocket | undefined;

function asCall(key: string, config: InternalAxiosRequestConfig): Call | undefined {
  const line = `${config.method!.toUpperCase()} ${config.url!.replace(/^https?:\/\/[^/]+/, '')}`;
  const match = new RegExp(`^${key.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(line);
  if (!match) return undefined;
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  return { params: { ...match.groups }, query: config.params, body, headers: config.headers };
}

async function adapter(config: InternalAxiosRequestConfig) {
  received.push(config);
  if (server.state === 'down') throw new AxiosError('Network Error', 'ERR_NETWORK');
  if (server.state === 'silent') {
    await new Promise((resolve) => {
      config.signal?.addEventListener?.('abort', resolve);
      if (config.timeout) setTimeout(resolve, config.timeout);
    });
    // As on Android, a time-out looks like any other network error.
    throw new AxiosError('Network Error', 'ERR_NETWORK');
  }
  const key = [...handlers.keys()].find((known) => asCall(known, config));
  const answer = key ? await handlers.get(key)!(asCall(key, config)!) : refuse('not_found');
  if (answer instanceof ForeignPage) {
    const headers = { 'content-type': 'text/html' };
    return { status: answer.status, data: '<html></html>', statusText: '', headers, config };
  }
  const [status, data] =
    answer instanceof Refused
      ? [problems[answer.code][0], { code: answer.code, message: answer.code, ...answer.details }]
      : [answer === undefined ? 204 : 200, answer];
  return { status, data: JSON.stringify(data), statusText: '', headers: {}, config };
}

class FakeSocket {
  onmessage?: (message: { data: string }) => void;
  onclose?: (close: { code: number }) => void;

  constructor() {
    socket = this;
    this.answer({ type: 'ready' });
  }

  send(json: string) {
    const frame = JSON.parse(json);
    if (frame.type === 'ping') this.answer({ type: 'pong' });
    else server.frames.push(frame);
  }

  close() {
    if (socket === this) socket = undefined;
  }

  private async answer(event: ServerEvent) {
    await Promise.resolve();
    if (server.state === 'up') this.onmessage?.({ data: JSON.stringify(event) });
  }
}

const server = {
  /** A silent server accepts connections and never answers. */
  state: 'up' as 'up' | 'down' | 'silent',
  /** What the app has sent over the socket, heartbeats aside. */
  frames: [] as any[],

  on: (key: CallKey, handler: (call: Call) => unknown) => void handlers.set(key, handler),
  calls: (key: CallKey) => received.flatMap((config) => asCall(key, config) ?? []),

  /** Leaves each call waiting. The returned function answers the oldest. */
  hold(key: CallKey) {
    const waiting: ((answer: unknown) => void)[] = [];
    server.on(key, () => new Promise((resolve) => waiting.push(resolve)));
    return (answer?: unknown) => {
      waiting.shift()!(answer);
      return settle();
    };
  },

  async emit(event: ServerEvent) {
    act(() => socket!.onmessage!({ data: JSON.stringify(event) }));
    await settle();
  },

  async closeSocket(code = 1006) {
    act(() => socket!.onclose!({ code }));
    await settle();
  },

  async signIn(user = maja) {
    server.on('GET /me', () => user);
    await act(() => completeSignIn({ token: randomUUID(), user }));
    await settle();
  },

  /** Closes the app and opens it again: only what is stored on the device is left. */
  async restartApp() {
    await cleanupAsync();
    const token = currentToken();
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await signOut();
    await settle();
    await AsyncStorage.multiSet(stored as [string, string][]);
    if (token) await tokenVault.write(token);
    reportServer(true);
    await restoreSignIn();
  },
};

/** Gives each test of the file an empty device, a fake clock and a server in place of the network. */
export function fakeServer() {
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-12T09:00:00Z') });
    axios.defaults.adapter = adapter;
    globalThis.WebSocket = FakeSocket as any;
    handlers.clear();
    received = [];
    Object.assign(server, { state: 'up', frames: [] });
    server.on('GET /health', () => undefined);
    server.on('GET /directory', () => chainDirectory);
    server.on('GET /me/upcoming', () => []);
    server.on('POST /auth/logout', () => undefined);
    server.on('POST /auth/socket-ticket', () => ({ token: 'ticket' }));
    await AsyncStorage.clear();
    await signOutVault!.clear();
    await resumeSignOuts();
    await saveServerAddress('https://inhopp.test');
    reportServer(true);
    showLanguage('en');
  });

  afterEach(async () => {
    await cleanupAsync();
    await signOut();
    await settle(timing.request);
    jest.clearAllTimers();
  });

  return server;
}
