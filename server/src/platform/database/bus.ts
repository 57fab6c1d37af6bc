import { EventEmitter } from 'node:events';
import type pg from 'pg';
import type { Signal } from '../socket/signals';

interface BusEvents {
  signals: [Signal[]];
  /** Signals may be missed until `listening` is true again. */
  interrupted: [];
}

/** Commits transactions and reports their signals in commit order, within this process. */
export class Bus extends EventEmitter<BusEvents> {
  listening = true;

  async commit(client: pg.PoolClient, signals: Signal[]): Promise<void> {
    // The commit of a transaction whose deferred write has failed is a rollback.
    const { command } = await client.query('commit');
    if (command === 'COMMIT' && signals.length > 0) this.emit('signals', signals);
  }
}
