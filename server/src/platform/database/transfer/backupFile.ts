import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { requireRoomForBackup } from '../../disk';
import { StartupError } from '../../startupError';
import type { BackupRecord } from './records';

export const backupName = (suffix = ''): string =>
  `inhopp-${new Date().toISOString().replace(/:|\.\d+/g, '')}${suffix}.backup`;

export function refuseToOverwrite(file: string): void {
  if (existsSync(file))
    throw new StartupError(`${file} already exists. Give the backup another name.`);
}

/** Writes gzipped JSON lines. The file gets its name only once it is whole and on the disk. */
export async function writeBackup(
  file: string,
  records: AsyncGenerator<BackupRecord>,
  signal?: AbortSignal,
): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    for await (const record of records) {
      const line = `${JSON.stringify(record)}\n`;
      requireRoomForBackup(dirname(file), line.length);
      yield line;
    }
  }

  const draft = `${file}.partial`;
  try {
    await pipeline(
      lines(),
      createGzip({ level: constants.Z_BEST_SPEED }),
      createWriteStream(draft, { mode: 0o600, flush: true }),
      { signal },
    );
    refuseToOverwrite(file);
    await rename(draft, file);
  } catch (error) {
    // A failed pipeline does not wait for its source to clean up.
    await records.return(undefined);
    await rm(draft, { force: true });
    if (error instanceof StartupError) throw error;
    throw new StartupError(`The backup was not saved: ${(error as Error).message}`);
  }
}

export async function* readBackup(file: string): AsyncGenerator<BackupRecord> {
  // A failure in either stream reaches the loop below.
  const text = connect(createReadStream(file), createGunzip(), () => {}).setEncoding('utf8');
  try {
    // Not readline, which reads a thousand lines ahead, and a line may hold megabytes of images.
    let unfinished = '';
    for await (const chunk of text) {
      const lines = (chunk as string).split('\n');
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop() ?? '';
      for (const line of lines) yield JSON.parse(line) as BackupRecord;
    }
  } catch (error) {
    throw new StartupError(`${file} cannot be read as a backup: ${(error as Error).message}`);
  }
}
