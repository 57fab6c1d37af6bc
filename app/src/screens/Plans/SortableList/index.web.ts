import { deferred } from '@/components/features/frame';

export const SortableList = deferred(async () => (await import('./DragList')).DragList);
