import type { Feature } from '../../platform/feature';
import { route, writeRoute } from '../../platform/http/route';
import { limitAddress } from './addressLimit';
import { answerChallenge, mailSignInCode } from './challenges';
import { dropExpiredCodes } from './expiry';
import { logIn } from './login';
import { mailResetCode, resetPassword } from './reset';
import { endSignIns } from './signIns';

const limitedRoute: typeof route = (key, handler) =>
  route(key, async (context) => {
    await limitAddress(context);
    return handler(context);
  });

export const auth: Feature = {
  routes: [
    route('GET /about', async ({ mailer, pushSenders }) => ({
      product: 'inhopp' as const,
      mail: mailer !== null,
      webPushKey: pushSenders.web?.publicKey ?? null,
    })),
    limitedRoute('POST /auth/login', ({ db, body }) => logIn(db, body)),
    limitedRoute('POST /auth/verify', ({ db, body }) =>
      answerChallenge(db, body.challenge, body.code),
    ),
    limitedRoute('POST /auth/mail-code', (call) => mailSignInCode(call, call.body.challenge)),
    limitedRoute('POST /auth/forgot', (call) => mailResetCode(call, call.body.email)),
    limitedRoute('POST /auth/reset', ({ db, body }) => resetPassword(db, body)),
    writeRoute('POST /auth/logout', ({ tx, caller }) =>
      endSignIns(tx, caller.id, { only: caller.signInId }),
    ),
  ],
  chores: [{ name: 'drop expired codes', everySeconds: 600, run: dropExpiredCodes }],
};
