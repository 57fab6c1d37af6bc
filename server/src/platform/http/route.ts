import {
  calls,
  type AnswerOf,
  type CallKey,
  type Calls,
  type ParamsOf,
  type ParsedBodyOf,
  type ParsedQueryOf,
} from '@inhopp/contract/calls';
import type { CallSpec } from '@inhopp/contract/callSpec';
import { id } from '@inhopp/contract/fields';
import type { Request, Response } from 'express';
import { recordAppUrl } from '../appUrl';
import { asAdmin, authenticate, explainFailure, type Caller } from '../callers';
import type { Database, Transaction } from '../database/database';
import { found, parseInput, Problem } from '../problem';
import { digest } from '../secrets';
import type { Services } from '../services';
import { bodyReader } from './body';
import { outcomeOf, randomKeyOf, runIdempotently } from './idempotency';
import { JsonText, toJsonText } from './jsonText';
import { type Call, earlierAnswer, withReceipt } from './receipts';
import { withinUserLimits } from './userLimits';

export interface CallContext<K extends CallKey> extends Services {
  caller: Calls[K]['access'] extends 'public' ? undefined : Caller;
  params: ParamsOf<K>;
  query: ParsedQueryOf<K>;
  body: ParsedBodyOf<K>;
  file: Calls[K] extends { uploadBytes: number } ? Buffer : undefined;
  request: Request;
  response: Response;
  /**
   * The call's transaction. With an Idempotency-Key, the result is stored and a
   * repeat gets it back without running `work`, so the result must hold no secret.
   */
  transact: Database['transaction'];
}

type WriteContext<K extends CallKey> = Omit<CallContext<K>, 'db' | 'transact'> & {
  tx: Transaction;
};
type Answer<K extends CallKey> = Calls[K] extends { download: string }
  ? Buffer
  : AnswerOf<K> | JsonText;

export interface Route {
  key: CallKey;
  handle(services: Services, request: Request, response: Response): Promise<void>;
}

function respond(response: Response, spec: CallSpec, answer: unknown): void {
  if (response.headersSent) return;
  if (spec.download) response.type(spec.download).send(answer);
  else if (!spec.answer) response.status(204).end();
  else
    response.setHeader('Content-Type', 'application/json; charset=utf-8').end(toJsonText(answer));
}

/** Serves one call of the contract: checks who is calling and what they sent, then answers. */
export function route<K extends CallKey>(
  key: K,
  handler: (context: CallContext<K>) => Promise<Answer<K>>,
  { isOneTransaction = false, endsSignIn = false } = {},
): Route {
  const spec: CallSpec = calls[key];
  const readBody = bodyReader(spec);
  const isWrite = !key.startsWith('GET ');
  const keepsReceipt = isWrite && !isOneTransaction && !spec.uploadBytes && !spec.download;

  async function run(services: Services, request: Request, response: Response): Promise<unknown> {
    const { db } = services;
    const member =
      spec.access === 'public' ? undefined : await authenticate(db, request.headers.authorization);
    const caller = member && spec.access === 'admin' ? asAdmin(member) : member;
    // A browser names its page only on calls other than GET, and the app makes one as it opens.
    if (caller?.role === 'admin' && isWrite) await recordAppUrl(db, caller, request);

    async function work(): Promise<unknown> {
      const answer = (): Promise<unknown> => runAs(caller, services, request, response);
      if (!keepsReceipt || !randomKeyOf(request)) return answer();
      await readBody(request, response);
      return withReceipt({ db, caller, request, response }, answer);
    }
    return caller ? withinUserLimits(caller, spec, request, work) : work();
  }

  async function runAs(
    caller: Caller | undefined,
    services: Services,
    request: Request,
    response: Response,
  ): Promise<unknown> {
    const { db } = services;
    const params: Record<string, string> = {};
    for (const [name, value] of Object.entries(request.params)) {
      params[name] = found(id.safeParse(value).data);
    }
    if (spec.body || spec.uploadBytes) await readBody(request, response);
    const query = spec.query && parseInput(spec.query, request.query);
    const body = spec.body && parseInput(spec.body, request.body ?? {});
    const file = request.file?.buffer;

    const transact: Database['transaction'] = (work, options) => {
      const idempotencyKey = request.get('Idempotency-Key');
      if (!isWrite || !idempotencyKey || !caller) return db.transaction(work, options);
      const requestHash = digest(JSON.stringify([params, body, file && digest(file)]));
      const attempt = { userId: caller.id, call: key, key: idempotencyKey, requestHash };
      return runIdempotently(db, attempt, work, options);
    };

    const context = { caller, params, query, body, file, request, response, transact, ...services };
    try {
      return await handler(context as CallContext<K>);
    } catch (error) {
      throw caller ? await explainFailure(db, caller.signInId, error) : error;
    }
  }

  /** A repeat is refused at the door if the first call ended its caller's rights or sign-in. */
  async function answerRefused(call: Call, error: unknown): Promise<unknown> {
    if (!(error instanceof Problem) || !isWrite) throw error;
    const randomKey = randomKeyOf(call.request);
    if (randomKey && error.body.code === 'admin_only') {
      const { outcome } = await outcomeOf(call.db, randomKey);
      if (outcome === 'saved') throw new Problem('already_done');
    }
    if (randomKey && endsSignIn && error.status === 401) {
      await readBody(call.request, call.response);
      const earlier = await earlierAnswer(call);
      if (earlier) return earlier;
    }
    throw error;
  }

  async function handle(services: Services, request: Request, response: Response): Promise<void> {
    const answer = await run(services, request, response).catch((error: unknown) =>
      answerRefused({ db: services.db, request, response }, error),
    );
    respond(response, spec, answer);
  }

  return { key, handle };
}

/**
 * A route whose whole handler is one transaction. Slow work (hashing, mail) needs `route`, and so
 * does an answer that holds a secret.
 */
export function writeRoute<K extends CallKey>(
  key: K,
  handler: (context: WriteContext<K>) => Promise<Answer<K>>,
): Route {
  const write = (context: CallContext<K>): Promise<Answer<K>> =>
    context.transact(async (tx) => {
      const answer = await handler({ tx, ...context });
      // It is stored, counted and sent, but written as JSON only once.
      return (answer && new JsonText(toJsonText(answer))) as Answer<K>;
    });
  return route(key, write, { isOneTransaction: true });
}
