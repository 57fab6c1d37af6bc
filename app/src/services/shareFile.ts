import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { LocalFile } from './localFile';

// The receiving app may read a file after the share sheet has closed, so it cannot go at once.
const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

async function writeText(name: string, text: string): Promise<string> {
  const file = new File(sharedFolder(), name);
  file.create({ overwrite: true, intermediates: true });
  await file.write(text);
  return file.uri;
}

/** Hands a text file to the system's share sheet. The web downloads it. */
export async function shareTextFile(name: string, mimeType: string, text: string): Promise<void> {
  await shareAsync(await writeText(name, text), { mimeType, dialogTitle: name });
}

/** For an upload. A phone can send only a file that is on its disk. */
export async function textAsFile(text: string): Promise<LocalFile> {
  const name = 'pasted.txt';
  return { name, type: 'text/plain', uri: await writeText(name, text) };
}

/** Downloads straight to a file, which may be larger than the app's memory, and shares it. */
export async function shareDownload(
  name: string,
  mimeType: string,
  { url, headers }: { url: string; headers: Record<string, string> },
): Promise<void> {
  const file = new File(sharedFolder(), name);
  sharedFolder().create({ idempotent: true });
  await File.downloadFileAsync(url, file, { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function eraseSharedFiles(): Promise<void> {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
