import { createSetupLink } from '../features/auth/setupCodes';
import { localUrl, type Settings } from '../settings';
import { withDatabase } from './withDatabase';

export async function printSetupLink(settings: Settings): Promise<void> {
  const publicUrl = settings.PUBLIC_URL ?? localUrl(settings);
  console.log(await withDatabase(settings, (db) => createSetupLink(db, publicUrl)));
}
