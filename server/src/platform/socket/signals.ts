import type { ServerEvent } from '@inhopp/contract/socket';
import type { Member } from '../callers';

/** Decides which events a user's sockets get. */
export type Scope = Member & { active: boolean; channelIds: string[] };

/** Certain users, or everyone in a chain who meets all the given conditions. */
export type Audience =
  | { userIds: string[] }
  | {
      chainId: string;
      gymId?: string;
      outsideGymId?: string;
      channelId?: string;
      /** Those who run any of these gyms or, if the list is empty, any gym at all. */
      adminsOf?: string[];
    };

export type Signal =
  | { kind: 'event'; to: Audience; event: ServerEvent }
  | { kind: 'scope'; scope: Scope }
  | { kind: 'signedOut'; userId: string; signInIds: string[] };
