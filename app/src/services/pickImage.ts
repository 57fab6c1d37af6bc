import type { ImageSize } from '@inhopp/contract/chat';
import { limits } from '@inhopp/contract/limits';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { newId } from './ids';
import type { LocalFile } from './localFile';
import { shrinkImage } from './shrinkImage';

export type PickedImage = LocalFile & ImageSize;

const frame = { width: limits.imageSide, height: limits.imageSide };
const quality = 0.85;

/** Opens the system's picker, which needs no permission. Undefined if the user backs out. */
export async function pickImage(): Promise<PickedImage | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (!assets?.[0]) return undefined;
  const { uri, width, height } = await shrinkImage(assets[0].uri, frame, quality);
  return { uri, width, height, name: `${newId()}.jpg`, type: 'image/jpeg' };
}
