import type { ImageSize } from '@inhopp/contract/chat';
import { colors } from '@/theme';
import { fitWithin } from '@/utils/fitWithin';

/** expo-image-manipulator resizes in JavaScript on the web, which freezes the page for a photo. */
export async function shrinkImage(
  uri: string,
  frame: ImageSize,
  quality: number,
): Promise<ImageSize & { uri: string }> {
  const original = Object.assign(new Image(), { src: uri });
  await original.decode();
  const { width, height } = fitWithin(original, frame);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  // What is transparent would turn black in a JPEG.
  pen.fillStyle = colors.surface;
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(original, 0, 0, width, height);
  return { uri: canvas.toDataURL('image/jpeg', quality), width, height };
}
