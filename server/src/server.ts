import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { DestinationStream } from 'pino';
import { features } from './features';
import { startChores } from './platform/chores';
import { Backups } from './platform/database/backups';
import type { Database } from './platform/database/database';
import type { startEmbeddedDatabase } from './platform/database/embedded';
import { openDatabase } from './platform/database/open';
import { createApp } from './platform/http/createApp';
import { createHttpServer } from './platform/http/createHttpServer';
import { startWorker } from './platform/jobs/worker';
import { createLog } from './platform/log';
import { createMailer } from './platform/mail';
import { createPhoneSenders } from './platform/push/senders';
import { createWebPushSender } from './platform/push/webPush';
import type { Services } from './platform/services';
import type { FrameHandlers } from './platform/socket/frames';
import { serveSockets } from './platform/socket/serveSockets';
import { StartupError } from './platform/startupError';
import { localUrl, type Settings } from './settings';

export interface RunningServer {
  url: string;
  publicUrl: string;
  database: Database;
  /** Lets calls under way finish, then closes everything. */
  stop(): Promise<void>;
}

const drainMs = 10_000;

async function listen(http: Server, { HOST, PORT }: Settings): Promise<string> {
  await once(http.listen(PORT, HOST), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Stop the program that has it, or set PORT to another`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT} (${code})`,
    );
  });
  return localUrl({ HOST, PORT: (http.address() as AddressInfo).port });
}

async function drain(http: Server): Promise<void> {
  const sweep = setInterval(() => http.closeIdleConnections(), 20);
  const deadline = setTimeout(() => http.closeAllConnections(), drainMs);
  http.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  await once(http.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(
  settings: Settings,
  logTo?: DestinationStream,
  openEmbedded?: typeof startEmbeddedDatabase,
): Promise<RunningServer> {
  const log = createLog(settings.LOG_LEVEL, logTo);
  const phoneSenders = createPhoneSenders(settings);
  const { db, bus, stop: closeDatabase } = await openDatabase(settings, log, openEmbedded);
  const pushSenders = { ...phoneSenders, web: await createWebPushSender(db, settings) };
  const { http, serve } = createHttpServer();
  const url = await listen(http, settings).catch(async (error: unknown) => {
    await closeDatabase();
    throw error;
  });
  const publicUrl = settings.PUBLIC_URL ?? url;
  const services: Services = {
    db,
    backups: Backups.of(settings),
    log,
    settings,
    publicUrl,
    pushSenders,
    mailer: createMailer(settings),
  };

  const routes = features.flatMap((feature) => feature.routes);
  const frames: FrameHandlers = Object.assign({}, ...features.map((feature) => feature.frames));
  const chores = features.flatMap((feature) => feature.chores ?? []);
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  serve(createApp(routes, services));
  const closeSockets = serveSockets(http, bus, frames, services);
  const stopChores = startChores(chores, services);
  const stopWorker = startWorker(jobs, services);

  async function stop(): Promise<void> {
    closeSockets();
    await Promise.all([drain(http), stopChores(), stopWorker()]);
    for (const sender of Object.values(pushSenders)) sender?.close?.();
    await closeDatabase();
  }

  return { url, publicUrl, database: db, stop };
}
