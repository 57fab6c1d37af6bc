export type { Reading } from './entry';
export { defineResource, type Resource } from './resource';
export { useHeld, useResource } from './useResource';
