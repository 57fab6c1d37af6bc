import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../../settings';
import { backupName } from './transfer/backupFile';

/** The number is that of the first migration which the backup lacks. */
type Occasion = 'nightly' | `before-upgrade-${number}`;

const automatic = /^inhopp-[\dTZ-]+-(nightly|before-upgrade-\d+)\.backup(\.partial)?$/;

/** The embedded database's automatic backups. Other files in their folder are left alone. */
export class Backups {
  /** Set for as long as the nightly backup has failed. */
  failure?: { at: number; error: unknown };

  private constructor(
    private readonly folder: string,
    private readonly keep: number,
  ) {}

  /** Null on PostgreSQL, and where the operator has turned them off. */
  static of({ DATABASE_URL, DATA_DIR, BACKUP_DIR, BACKUP_KEEP }: Settings): Backups | null {
    if (DATABASE_URL || BACKUP_KEEP === 0) return null;
    return new Backups(BACKUP_DIR ?? join(DATA_DIR, 'backups'), BACKUP_KEEP);
  }

  async latest(): Promise<{ at: string; bytes: number } | null> {
    const name = (await this.names()).find((each) => each.endsWith('.backup'));
    if (!name) return null;
    const { mtime, size } = await stat(join(this.folder, name));
    return { at: mtime.toISOString(), bytes: size };
  }

  /** Older backups are deleted only once the new one is whole. */
  async save(occasion: Occasion, write: (file: string) => Promise<void>): Promise<string> {
    const file = join(this.folder, backupName(`-${occasion}`));
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    await this.remove((await this.names()).filter((name) => name.endsWith('.partial')));
    const older = await this.names();
    await write(file);
    // An upgrade that fails at every restart must not push the nightly ones out.
    const kept = older
      .filter((name) => occasion === 'nightly' || !name.endsWith(`${occasion}.backup`))
      .slice(0, this.keep - 1);
    await this.remove(older.filter((name) => !kept.includes(name)));
    return file;
  }

  /** Newest first. A folder that cannot be read has none, and fails the next save. */
  private async names(): Promise<string[]> {
    const names = await readdir(this.folder).catch(() => []);
    return names
      .filter((name) => automatic.test(name))
      .sort()
      .reverse();
  }

  private async remove(names: string[]): Promise<void> {
    await Promise.all(names.map((name) => rm(join(this.folder, name), { force: true })));
  }
}
