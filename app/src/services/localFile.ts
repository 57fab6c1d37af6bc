import { Platform } from 'react-native';

export interface LocalFile {
  uri: string;
  name: string;
  /** The media type. */
  type: string;
  size?: number;
  /** The content, where a browser has already handed it over. */
  blob?: Blob;
}

export async function multipartOf(file: LocalFile, fields: object = {}): Promise<FormData> {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) {
    if (value !== undefined)
      form.append(field, typeof value === 'string' ? value : JSON.stringify(value));
  }
  const { uri, name, type, blob } = file;
  if (Platform.OS === 'web') form.append('file', blob ?? (await (await fetch(uri)).blob()), name);
  // React Native streams the file from its address.
  else form.append('file', { uri, name, type } as unknown as Blob);
  return form;
}
