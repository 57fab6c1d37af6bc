import type { ServerEvent } from '@inhopp/contract/socket';

/** Certain users, or everyone in a chain who meets all the given conditions. */
export type Audience =
  | { userIds: string[] }
  | {
      chainId: string;
      gymId?: string | null;
      outsideGymId?: string;
      /** Those who have the concept, and the admins. */
      conceptId?: string | null;
    };

export type Signal =
  | { kind: 'event'; to: Audience; event: ServerEvent }
  | { kind: 'signedOut'; userId: string; signInIds: string[] };
