import { getDocumentAsync } from 'expo-document-picker';
import type { LocalFile } from './localFile';

/** Undefined if the user picks nothing. */
export async function pickDocument(mimeTypes: string[]): Promise<LocalFile | undefined> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const picked = assets?.[0];
  if (!picked) return undefined;
  const { uri, name, size, file, mimeType } = picked;
  return { uri, name, size, blob: file, type: mimeType || 'application/octet-stream' };
}
