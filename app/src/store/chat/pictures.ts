import { keptImages } from '@/services/keptImages';
import type { PickedImage } from '@/services/pickImage';
import { currentUser } from '../signIn';

/** The picture of a draft or an unsent message. After a restart, it has no URI until restored. */
export type Picture = Omit<PickedImage, 'uri'> & { uri?: string };

export const withoutUri = (picture?: Picture): Picture | undefined =>
  picture && { ...picture, uri: undefined };

export function keepPicture({ name, uri }: Picture): void {
  const me = currentUser();
  if (me && uri) keptImages.keep(me.id, name, uri).catch(console.warn);
}

export function erasePicture({ name }: Picture): void {
  const me = currentUser();
  if (me) keptImages.erase(me.id, name).catch(console.warn);
}

/** It still has no URI if the device could not keep it. */
export async function restorePicture(picture: Picture): Promise<Picture> {
  const me = currentUser();
  if (!me || picture.uri) return picture;
  return { ...picture, uri: await keptImages.uriOf(me.id, picture.name).catch(() => undefined) };
}
