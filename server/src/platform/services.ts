import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Backups } from './database/backups';
import type { Database } from './database/database';
import type { Mailer } from './mail';
import type { PushSenders } from './push/senders';

export interface Services {
  db: Database;
  /** Null where backups are left to the operator. */
  backups: Backups | null;
  /** Null where the operator has set no SMTP_URL. */
  mailer: Mailer | null;
  pushSenders: PushSenders;
  log: Logger;
  settings: Settings;
  /** PUBLIC_URL, or the address listened on. Links take theirs from `appUrl`. */
  publicUrl: string;
}
