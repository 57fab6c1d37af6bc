export type { Reading } from './entry';
export { definePages, type Pages } from './pages';
export { defineResource } from './resource';
export { useHeld, usePrefetch, useResource } from './useResource';
