import { omit } from 'es-toolkit';
import pg from 'pg';
import { setupCodeIn } from '../../dev/caller';
import { findFreePort } from '../../dev/freePort';
import { startMailSink } from '../../dev/mailSink';
import { startThrowawayPostgres } from '../../dev/postgres';
import { runInhopp, startServerProcess } from '../../dev/serverProcess';
import { startWebPushService } from '../../dev/webPushService';
import { createSetupLink } from '../../server/src/features/auth/setupCodes';
import { Queries } from '../../server/src/platform/database/queries';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The built server, on a PostgreSQL and a mail server of its own. */
export async function startTestServer() {
  const [postgres, mail] = await Promise.all([startThrowawayPostgres(), startMailSink()]);
  const webPush = await startWebPushService();
  const settings = {
    ...webPush.env,
    PORT: String(await findFreePort()),
    DATABASE_URL: postgres.url,
    SMTP_URL: mail.url,
  };
  let running = await startServerProcess(settings);
  const pool = new pg.Pool({ connectionString: postgres.url }).on('error', () => undefined);
  const db = new Queries(pool);
  const setupLink = () => createSetupLink(db, running.url);

  return {
    url: running.url,
    db,
    mail,
    webPush,
    setupLink,
    setupCode: async () => setupCodeIn(await setupLink()),
    output: () => running.output(),
    /** For what no call can do, such as putting a row in the past. */
    sql: async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows,
    /** Stops the server, runs `whileDown`, and starts it again at the same address. */
    async restart(whileDown?: () => Promise<unknown>) {
      await running.stop();
      try {
        await whileDown?.();
      } finally {
        running = await startServerProcess(settings);
      }
    },
    /** Does the work while the server, at the same address, has no mail set up. */
    async withoutMail(work: () => Promise<unknown>) {
      await this.restart(async () => {
        const mailless = await startServerProcess(omit(settings, ['SMTP_URL']));
        await work().finally(() => mailless.stop());
      });
    },
    restartDatabase: postgres.restart,
    /** Runs one of the operator's commands. */
    inhopp: (...args: string[]) => runInhopp(args, settings),
    async stop() {
      await Promise.all([running.stop(), pool.end()]);
      await Promise.all([postgres.stop(), mail.stop(), webPush.stop()]);
    },
  };
}
