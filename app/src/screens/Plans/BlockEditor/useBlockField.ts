import { useStore } from 'zustand';
import type { DraftBlock } from '@/store/plans/draft';
import type { Editing } from '@/store/plans/editing';

export const useBlockField = ({ store }: Editing, id: string, name: keyof DraftBlock): string =>
  useStore(store, ({ draft }) => draft.blocks.find((block) => block.id === id)?.[name] ?? '');
