import { useKeyboardTop } from './useKeyboardTop';

export const useKeyboardOpen = (): boolean => useKeyboardTop((top) => top !== undefined);
