import type { LocalFile } from './localFile';

const timeToStartDownload = 60_000;

function save(name: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), timeToStartDownload);
}

export async function shareTextFile(name: string, mimeType: string, text: string): Promise<void> {
  save(name, new Blob([text], { type: mimeType }));
}

export async function shareDownload(
  name: string,
  _mimeType: string,
  { url, headers }: { url: string; headers: Record<string, string> },
): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download was refused with ${response.status}`);
  save(name, await response.blob());
}

export async function textAsFile(text: string): Promise<LocalFile> {
  return { name: 'pasted.txt', type: 'text/plain', uri: '', blob: new Blob([text]) };
}

/** A download is the user's own file, and the app keeps no copy. */
export const eraseSharedFiles = async (): Promise<void> => undefined;
