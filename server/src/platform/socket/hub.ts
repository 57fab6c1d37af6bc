import type { ServerEvent } from '@inhopp/contract/socket';
import type { WebSocket } from 'ws';
import type { Audience, Scope, Signal } from './signals';

export const closeCodes = { signedOut: 4401, restarting: 1012 } as const;

// A reader this far behind is cut off, and catches up when it reconnects.
const mostUnsentBytes = 1024 * 1024;

export interface Peer {
  socket: WebSocket;
  userId: string;
  chainId: string;
  signInId: string;
  /** Unset until it has been read from the database. */
  member?: Scope;
}

function write({ socket }: Peer, json: string | Buffer): void {
  if (socket.bufferedAmount > mostUnsentBytes) socket.terminate();
  else socket.send(json, { binary: false });
}

export const send = (peer: Peer, event: ServerEvent): void => write(peer, JSON.stringify(event));

function isIn(to: Audience, { gymIds, adminGymIds, channelIds }: Scope): boolean {
  if ('userIds' in to) return true;
  if (to.gymId && !gymIds.includes(to.gymId)) return false;
  if (to.outsideGymId && gymIds.includes(to.outsideGymId)) return false;
  const { adminsOf } = to;
  if (adminsOf && !adminGymIds.some((id) => adminsOf.length === 0 || adminsOf.includes(id))) {
    return false;
  }
  return !to.channelId || channelIds.includes(to.channelId);
}

/** This server's open sockets, and who gets which event. */
export class Hub {
  /** Each peer stands under both its user's id and its chain's. */
  private readonly groups = new Map<string, Set<Peer>>();

  add(peer: Peer): void {
    for (const key of [peer.userId, peer.chainId]) {
      const group = this.groups.get(key) ?? new Set();
      this.groups.set(key, group.add(peer));
      peer.socket.once('close', () => {
        group.delete(peer);
        if (group.size === 0) this.groups.delete(key);
      });
    }
  }

  socketsOf(userId: string): number {
    return this.groups.get(userId)?.size ?? 0;
  }

  deliver(signals: Signal[]): void {
    for (const signal of signals) {
      if (signal.kind === 'event') this.broadcast(signal.to, signal.event);
      else if (signal.kind === 'scope') this.rescope(signal.scope);
      else this.signOut(signal.userId, signal.signInIds);
    }
  }

  private signOut(userId: string, signInIds: string[]): void {
    for (const peer of this.groups.get(userId) ?? []) {
      if (signInIds.includes(peer.signInId)) peer.socket.close(closeCodes.signedOut);
    }
  }

  private rescope(scope: Scope): void {
    for (const peer of this.groups.get(scope.id) ?? []) {
      peer.member = scope;
      if (!scope.active) peer.socket.close(closeCodes.signedOut);
    }
  }

  private broadcast(to: Audience, event: ServerEvent): void {
    let json: Buffer | undefined;
    for (const key of 'userIds' in to ? new Set(to.userIds) : [to.chainId]) {
      for (const peer of this.groups.get(key) ?? []) {
        if (!peer.member || !isIn(to, peer.member)) continue;
        write(peer, (json ??= Buffer.from(JSON.stringify(event))));
      }
    }
  }
}
