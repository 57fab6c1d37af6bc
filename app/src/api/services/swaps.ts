import type { HistoryEntry, Session } from '@inhopp/contract/sessions';
import type { Candidate, Opening, SwapAsk, SwapRequest } from '@inhopp/contract/swaps';
import { request } from '../client';

export const swapsApi = {
  take: (id: string, swapId?: string): Promise<Session> =>
    request('POST /sessions/:id/take', { params: { id }, body: { swapId } }),
  undoTake: (id: string, idempotencyKey: string): Promise<Session> =>
    request('DELETE /sessions/:id/take', { params: { id }, idempotencyKey }),
  ask: (id: string, body: SwapAsk, idempotencyKey: string): Promise<SwapRequest> =>
    request('POST /sessions/:id/swap', { params: { id }, body, idempotencyKey }),
  withdraw: (id: string, idempotencyKey: string): Promise<SwapRequest> =>
    request('DELETE /sessions/:id/swap', { params: { id }, idempotencyKey }),
  open: (id: string): Promise<SwapRequest | null> =>
    request('GET /sessions/:id/swap', { params: { id } }),
  candidates: (id: string): Promise<Candidate[]> =>
    request('GET /sessions/:id/candidates', { params: { id } }),
  history: (id: string): Promise<HistoryEntry[]> =>
    request('GET /sessions/:id/history', { params: { id } }),
  openings: (): Promise<Opening[]> => request('GET /me/openings'),
  mine: (): Promise<Session[]> => request('GET /me/swaps'),
};
