import type { AnswerOf, BodyOf } from '@inhopp/contract/calls';
import type { User } from '@inhopp/contract/directory';
import axios from 'axios';
import { timing } from '@/config/timing';
import { request } from '../client';

export const signInApi = {
  login: (body: BodyOf<'POST /auth/login'>): Promise<AnswerOf<'POST /auth/login'>> =>
    request('POST /auth/login', { body }),
  logout: (): Promise<void> => request('POST /auth/logout'),
  me: (): Promise<User> => request('GET /me'),
  socketTicket: (): Promise<{ token: string }> => request('POST /auth/socket-ticket'),

  /** Goes past the client, because this address is not yet our server. */
  isInhoppServer: (origin: string): Promise<boolean> =>
    axios
      .get<AnswerOf<'GET /about'> | undefined>(`${origin}/about`, { timeout: timing.request })
      .then(
        ({ data }) => data?.product === 'inhopp',
        () => false,
      ),
};
