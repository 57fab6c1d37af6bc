import { deferred } from '@/components/features/frame';

export const NotesInput = deferred(async () => (await import('./TiptapInput')).TiptapInput);
