import type { AnswerOf, BodyOf } from '@inhopp/contract/calls';
import type { User } from '@inhopp/contract/directory';
import axios from 'axios';
import { timing } from '@/config/timing';
import { request } from '../client';

export interface IssuedToken {
  token: string;
  /** The server that issued it, and the only one that it may be sent to. */
  origin: string;
}

export const signInApi = {
  login: (body: BodyOf<'POST /auth/login'>): Promise<AnswerOf<'POST /auth/login'>> =>
    request('POST /auth/login', { body, once: true }),
  me: (): Promise<User> => request('GET /me'),
  socketTicket: (): Promise<{ token: string }> =>
    request('POST /auth/socket-ticket', { once: true }),

  /** Whether the sign-in is now over. It goes past the client, whose token may be another's. */
  logout: ({ token, origin }: IssuedToken): Promise<boolean> =>
    axios
      .post(`${origin}/auth/logout`, undefined, {
        headers: { Authorization: `Bearer ${token}` },
        timeout: timing.request,
        validateStatus: null,
      })
      .then(
        ({ status }) => status === 204 || status === 401,
        () => false,
      ),

  /** Goes past the client, because this address is not yet our server. */
  isInhoppServer: (origin: string): Promise<boolean> =>
    axios
      .get<AnswerOf<'GET /about'> | undefined>(`${origin}/about`, { timeout: timing.request })
      .then(
        ({ data }) => data?.product === 'inhopp',
        () => false,
      ),
};
