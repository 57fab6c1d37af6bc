import type { Chore } from './chores';
import type { Route } from './http/route';
import type { JobKind } from './jobs/worker';
import type { FrameHandlers } from './socket/frames';

/** What one area of the product adds to the server. */
export interface Feature {
  routes: Route[];
  frames?: FrameHandlers;
  chores?: Chore[];
  jobs?: JobKind[];
}
