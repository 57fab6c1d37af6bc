import { limits } from '@inhopp/contract/limits';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { rateLimit } from '../../platform/rateLimit';
import { backUpIfDue } from './nightlyBackup';
import { serverStatus } from './report';
import { sendTestMail } from './testMail';

const limitTestMails = rateLimit('test-mails', limits.testMailsPerHour, 3600);

export const status: Feature = {
  routes: [
    route('GET /admin/status', (context) => serverStatus(context, context.caller.chainId)),

    route('POST /admin/status/test-mail', async (context) => {
      await limitTestMails(context.db, context.caller.id);
      return sendTestMail(context, context.caller);
    }),
  ],
  chores: [{ name: 'nightly backup', everySeconds: 600, run: backUpIfDue }],
};
