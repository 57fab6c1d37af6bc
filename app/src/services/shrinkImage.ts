import type { ImageSize } from '@inhopp/contract/chat';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitWithin } from '@/utils/fitWithin';

/** Makes a JPEG that fits the frame, whatever the format: an iPhone's photos are HEIC. */
export async function shrinkImage(
  uri: string,
  frame: ImageSize,
  quality: number,
): Promise<ImageSize & { uri: string }> {
  // Measured once decoded, when it has been turned upright.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const shrunk = await ImageManipulator.manipulate(original)
    .resize(fitWithin(original, frame))
    .renderAsync();
  return shrunk.saveAsync({ format: SaveFormat.JPEG, compress: quality });
}
