import type { Opening } from '@inhopp/contract/swaps';
import { type QueryResult, useResource } from '@/store/loader';
import { openings } from '@/store/openings';
import { useNotStarted } from './useNotStarted';

/** What I can take. */
export const useOpenings = (): QueryResult<Opening[]> => useNotStarted(useResource(openings));
