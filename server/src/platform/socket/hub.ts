import type { User } from '@inhopp/contract/directory';
import type { ServerEvent } from '@inhopp/contract/socket';
import type { WebSocket } from 'ws';
import type { Member } from '../callers';
import type { Audience, Signal } from './signals';

export const closeCodes = { signedOut: 4401, restarting: 1012 } as const;

// A reader this far behind is cut off, and catches up when it reconnects.
const mostUnsentBytes = 1024 * 1024;

export interface Peer {
  socket: WebSocket;
  userId: string;
  chainId: string;
  signInId: string;
  /** Unset until it has been read from the database. */
  member?: Member;
}

function write({ socket }: Peer, json: string | Buffer): void {
  if (socket.bufferedAmount > mostUnsentBytes) socket.terminate();
  else socket.send(json, { binary: false });
}

export const send = (peer: Peer, event: ServerEvent): void => write(peer, JSON.stringify(event));

function isIn(to: Audience, { role, gymIds, conceptIds }: Member): boolean {
  if ('userIds' in to) return true;
  if (to.gymId && !gymIds.includes(to.gymId)) return false;
  if (to.outsideGymId && gymIds.includes(to.outsideGymId)) return false;
  return !to.conceptId || role === 'admin' || conceptIds.includes(to.conceptId);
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

  deliver(signals: Signal[]): void {
    for (const signal of signals) {
      if (signal.kind === 'event') {
        if (signal.event.type === 'me_changed') this.rescope(signal.event.user);
        this.broadcast(signal.to, signal.event);
        continue;
      }
      for (const peer of this.groups.get(signal.userId) ?? []) {
        if (signal.signInIds.includes(peer.signInId)) peer.socket.close(closeCodes.signedOut);
      }
    }
  }

  private rescope(user: User): void {
    for (const peer of this.groups.get(user.id) ?? []) {
      peer.member = user;
      if (!user.active) peer.socket.close(closeCodes.signedOut);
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
