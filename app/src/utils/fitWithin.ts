import type { ImageSize } from '@inhopp/contract/chat';

/** The largest size of the same shape that fits the frame, without enlarging. */
export function fitWithin({ width, height }: ImageSize, frame: ImageSize): ImageSize {
  const scale = Math.min(1, frame.width / width, frame.height / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
