export type { QueryResult } from './entry';
export { definePages, type Pages } from './pages';
export { defineResource } from './resource';
export { useHeld, usePrefetch, useResource } from './useResource';
