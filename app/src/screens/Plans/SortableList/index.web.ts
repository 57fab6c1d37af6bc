import { deferred } from '@/components/common/deferred';

export const SortableList = deferred(async () => (await import('./DragList')).DragList);
