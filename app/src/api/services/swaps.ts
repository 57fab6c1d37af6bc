import type { HistoryEntry, Session } from '@inhopp/contract/sessions';
import type {
  Candidate,
  Opening,
  SwapAsk,
  SwapRequest,
  TakenSeveral,
  WhoWasAsked,
} from '@inhopp/contract/swaps';
import { request } from '../client';

export const swapsApi = {
  take: (id: string, swapId?: string): Promise<Session> =>
    request('POST /sessions/:id/take', { params: { id }, body: { swapId } }),
  undoTake: (id: string, idempotencyKey: string): Promise<Session> =>
    request('DELETE /sessions/:id/take', { params: { id }, idempotencyKey }),
  takeSeveral: (sessionIds: string[], idempotencyKey: string): Promise<TakenSeveral> =>
    request('POST /me/openings/take', { body: { sessionIds }, idempotencyKey }),
  undoSeveral: (sessionIds: string[], idempotencyKey: string): Promise<Session[]> =>
    request('DELETE /me/openings/take', { body: { sessionIds }, idempotencyKey }),
  decline: (sessionIds: string[]): Promise<void> =>
    request('POST /me/openings/decline', { body: { sessionIds } }),
  undoDecline: (sessionIds: string[]): Promise<void> =>
    request('DELETE /me/openings/decline', { body: { sessionIds } }),
  seen: (sessionIds: string[]): Promise<void> =>
    request('POST /me/openings/seen', { body: { sessionIds }, once: true }),
  asked: (id: string): Promise<WhoWasAsked> =>
    request('GET /sessions/:id/asked', { params: { id } }),
  trades: ({ id, coachId }: { id: string; coachId?: string }): Promise<Session[]> =>
    request('GET /sessions/:id/trades', { params: { id }, query: { coachId } }),
  askEveryone: (id: string): Promise<SwapRequest> =>
    request('POST /sessions/:id/swap/open', { params: { id } }),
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
  openings: (): Promise<Opening[]> =>
    request('GET /me/openings', { query: { include: 'declined' } }),
  mine: (): Promise<Session[]> => request('GET /me/swaps'),
};
