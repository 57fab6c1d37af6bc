import type { QueryOf } from '@inhopp/contract/calls';
import type { Session, SessionDetail } from '@inhopp/contract/sessions';
import { request } from '../client';

export const sessionsApi = {
  list: (query: QueryOf<'GET /sessions'>): Promise<Session[]> =>
    request('GET /sessions', { query }),
  detail: (id: string): Promise<SessionDetail> => request('GET /sessions/:id', { params: { id } }),
  upcoming: (): Promise<SessionDetail[]> => request('GET /me/upcoming'),
};
