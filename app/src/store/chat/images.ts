import type { ImageVariant } from '@inhopp/contract/chat';
import { chatApi } from '@/api/services/chat';
import { defineResource } from '../loader';

function asDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/**
 * Images need the bearer header, which a browser's `img` cannot send. As data URIs they also stay
 * out of a phone's image cache on disk, where they would outlive a sign-out.
 */
export const chatImages = defineResource<string, { id: string; size: ImageVariant }>({
  name: 'chatImage',
  load: async ({ id, size }, held) => held ?? asDataUri(await chatApi.image(id, size)),
  stored: false,
});
