import { Platform } from 'react-native';
import type { LocalFile } from './localFile';

/** Hears of a file that is dropped anywhere on a browser's page, until the result is called. */
export function onFileDropped(listener: (file: LocalFile) => void): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  const listening = new AbortController();
  const { signal } = listening;

  function receive(event: DragEvent): void {
    event.preventDefault();
    const blob = event.dataTransfer?.files[0];
    if (blob) listener({ uri: '', name: blob.name, type: blob.type, size: blob.size, blob });
  }

  window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
  window.addEventListener('drop', receive, { signal });
  return () => listening.abort();
}
