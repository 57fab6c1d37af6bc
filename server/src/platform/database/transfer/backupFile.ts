import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { StartupError } from '../../startupError';
import type { BackupRecord } from './records';

async function* asLines(records: AsyncIterable<BackupRecord>): AsyncGenerator<string> {
  for await (const record of records) yield `${JSON.stringify(record)}\n`;
}

/** Writes gzipped JSON lines. The file gets its name only once it is whole and on the disk. */
export async function writeBackup(
  file: string,
  records: AsyncIterable<BackupRecord>,
): Promise<void> {
  const draft = `${file}.partial`;
  try {
    await pipeline(
      asLines(records),
      createGzip({ level: constants.Z_BEST_SPEED }),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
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
