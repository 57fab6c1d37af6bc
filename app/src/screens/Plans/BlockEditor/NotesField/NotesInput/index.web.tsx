import { deferred } from '@/components/common/deferred';

export const NotesInput = deferred(async () => (await import('./TiptapInput')).TiptapInput);
