import type { Opening } from '@inhopp/contract/swaps';
import { type Reading, useResource } from '@/store/loader';
import { openings } from '@/store/openings';
import { useNotStarted } from './useNotStarted';

/** What I can take. */
export const useOpenings = (): Reading<Opening[]> => useNotStarted(useResource(openings));
