export type { Reading } from './entry';
export { defineResource } from './resource';
export { useHeld, useResource } from './useResource';
