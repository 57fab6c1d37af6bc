import type { ServerStatus } from '@inhopp/contract/status';
import { version } from '../../../../package.json';
import { appUrl } from '../../platform/appUrl';
import { DiskFullError, diskOf, reserveBytes } from '../../platform/disk';
import { isLoopback } from '../../platform/loopback';
import type { Services } from '../../platform/services';

const lowDiskBytes = 1024 ** 3;

function httpsAt({ protocol, hostname }: URL): ServerStatus['https'] {
  if (isLoopback(hostname)) return 'local';
  return protocol === 'https:' ? 'on' : 'off';
}

function backupState({ db, backups }: Services): ServerStatus['backup']['state'] {
  if (!backups) return db.folder ? 'off' : 'external';
  if (!backups.failure) return 'on';
  return backups.failure.error instanceof DiskFullError ? 'no_room' : 'failing';
}

function diskStatus(folder: string): ServerStatus['disk'] {
  const disk = diskOf(folder);
  if (disk.freeBytes < reserveBytes) return { ...disk, state: 'full' };
  return { ...disk, state: disk.freeBytes < lowDiskBytes ? 'low' : 'fine' };
}

export async function serverStatus(services: Services, chainId: string): Promise<ServerStatus> {
  const { db, backups, mailer, pushSenders, settings } = services;
  const address = await appUrl(db, services, chainId);
  return {
    version,
    address,
    https: httpsAt(new URL(address)),
    mail: mailer ? (mailer.failing ? 'failing' : 'on') : 'off',
    push: { web: !!pushSenders.web, ios: !!pushSenders.ios, android: !!pushSenders.android },
    backup: {
      state: backupState(services),
      latest: backups && (await backups.latest()),
      keep: settings.BACKUP_KEEP,
    },
    disk: db.folder ? diskStatus(db.folder) : null,
  };
}
