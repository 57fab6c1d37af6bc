import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Database } from './database/database';
import type { Mailer } from './mail';
import type { PushSenders } from './push/senders';

export interface Services {
  db: Database;
  /** Null where the operator has set no SMTP_URL. */
  mailer: Mailer | null;
  pushSenders: PushSenders;
  log: Logger;
  settings: Settings;
  /** Where people reach this server, with no trailing slash. */
  publicUrl: string;
}
