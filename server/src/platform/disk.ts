import { statfsSync } from 'node:fs';
import { Problem } from './problem';
import { StartupError } from './startupError';

const megabyte = 1024 * 1024;

/** With less than this free, the embedded database takes no changes, so that it can still be read. */
export const reserveBytes = 32 * megabyte;

/** The largest import takes about 100 MB with its log, and must leave the reserve. */
export const longWriteBytes = 128 * megabyte;

export class DiskFullError extends StartupError {}

export function diskOf(folder: string): { freeBytes: number; totalBytes: number } {
  const { bavail, blocks, bsize } = statfsSync(folder);
  return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
}

/** The error that names the folder's disk, if it has less than that much free. */
export function lackOfRoom(folder: string, bytes = reserveBytes): DiskFullError | undefined {
  const { freeBytes } = diskOf(folder);
  if (freeBytes >= bytes) return undefined;
  const [free, needed] = [Math.floor(freeBytes / megabyte), Math.ceil(bytes / megabyte)];
  return new DiskFullError(
    `The disk that holds ${folder} is too full: ${free} MB is free, and ${needed} MB is needed.`,
  );
}

export function refuseIfFull(folder: string, bytesToWrite = 0): void {
  const cause = lackOfRoom(folder, reserveBytes + bytesToWrite);
  if (cause) throw new Problem('unavailable', {}, { cause });
}

/** Leaves twice the reserve, so that a backup is never what stops the database. */
export function requireRoomForBackup(folder: string, bytes: number): void {
  const lack = lackOfRoom(folder, bytes + 2 * reserveBytes);
  if (lack) throw lack;
}
