import isEqual from 'fast-deep-equal';
import { asRequestError, type RequestError } from '@/api/requestError';
import { timing } from '@/config/timing';
import { isOnline } from '@/services/connectivity';
import { isSocketOpen } from '@/services/socket';
import { cache } from '@/services/userStorage';
import { createSignal } from '@/utils/signal';

export interface QueryResult<Data> {
  /** Undefined until something is cached or fetched. A failed refresh keeps it. */
  data: Data | undefined;
  /** Why the last fetch failed. */
  error: RequestError | undefined;
  /** Fetches again, and resolves when that is over. It never rejects. */
  refresh: () => Promise<void>;
}

type Change<Data> = (data: Data | undefined) => Data | undefined;

/** One key of one resource: its data, its single request in flight, and who shows it. */
export class CacheEntry<Data> {
  query: QueryResult<Data>;
  private readonly changed = createSignal();
  private listeners = 0;
  private watchers = 0;
  private failures = 0;
  /** Rises at each reset, so that the answer to an earlier request is ignored. */
  private generation = 0;
  private request: Promise<void> | undefined;
  private nextRequest: Promise<void> | undefined;
  private changesInFlight: Change<Data>[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly load: (previous: Data | undefined) => Promise<Data>,
    private readonly live: boolean,
    /** Undefined for data that is not stored on the device. */
    private readonly cacheKey: string | undefined,
    private readonly storedPart = (data: Data): Data => data,
  ) {
    this.query = { data: this.cached(), error: undefined, refresh: () => this.refresh() };
  }

  get watched(): boolean {
    return this.watchers > 0;
  }

  get idle(): boolean {
    return !this.watched && !this.listeners && !this.request;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    const stop = this.changed.listen(listener);
    this.listeners += 1;
    return () => {
      this.listeners -= 1;
      stop();
    };
  };

  /** Keeps the data fresh until the returned function is called. */
  watch(): () => void {
    this.watchers += 1;
    if (this.watchers === 1) this.invalidate();
    return () => {
      this.watchers -= 1;
    };
  }

  refresh(): Promise<void> {
    this.failures = 0;
    this.publish(this.query.data, undefined);
    return this.fetch();
  }

  /** Refetches if it is watched. Otherwise it is fetched when it is next watched. */
  invalidate(): void {
    this.failures = 0;
    this.resume();
  }

  refetchOnFocus(): void {
    const upToDate = this.live && isSocketOpen() && !this.query.error;
    // The timer lets the screen be painted first.
    if (!this.request && !upToDate) setTimeout(() => this.request ?? this.invalidate());
  }

  /** Keeps the failure count, so that a call which itself takes us offline cannot loop. */
  resume(): void {
    if (isSocketOpen() || this.query.data === undefined) return this.fetchIfWanted();
    // All that is watched is fetched when the socket opens, so a fetch now would be made twice.
    if (this.watched) this.fetchAfter(timing.socketWait);
  }

  change(change: Change<Data>): void {
    if (this.request) this.changesInFlight.push(change);
    const data = change(this.query.data);
    if (data !== this.query.data) this.store(data, undefined);
  }

  reset(): void {
    this.generation += 1;
    this.failures = 0;
    this.request = this.nextRequest = undefined;
    this.changesInFlight = [];
    clearTimeout(this.timer);
    this.publish(this.cached(), undefined);
  }

  private fetchIfWanted(): void {
    if (this.watched && isOnline() && this.failures <= timing.loadRetries.length) void this.fetch();
  }

  private fetchAfter(delay: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.fetchIfWanted(), delay);
  }

  private fetch(): Promise<void> {
    if (!this.request) return (this.request = this.send());
    // The request in flight may have been answered before whatever prompted this one.
    const { generation } = this;
    return (this.nextRequest ??= this.request.then(() => {
      if (generation !== this.generation) return undefined;
      this.nextRequest = undefined;
      return this.request ?? this.fetch();
    }));
  }

  private async send(): Promise<void> {
    const { generation } = this;
    clearTimeout(this.timer);
    const outcome = await this.load(this.query.data).then(
      (answer) => ({ answer }),
      (error: unknown) => ({ error }),
    );
    if (generation !== this.generation) return;
    this.request = undefined;
    const changes = this.changesInFlight.splice(0);
    if ('error' in outcome) return this.fail(asRequestError(outcome.error));
    this.failures = 0;
    this.store(
      changes.reduce<Data | undefined>((data, change) => change(data), outcome.answer),
      undefined,
    );
  }

  private fail(error: RequestError): void {
    const delay = timing.loadRetries[this.failures];
    this.failures += 1;
    if (error.retryable && delay) this.fetchAfter(delay);
    if (error.gone) this.store(undefined, error);
    else this.publish(this.query.data, error);
  }

  private cached(): Data | undefined {
    return this.cacheKey ? cache.read<Data>(this.cacheKey) : undefined;
  }

  private store(data: Data | undefined, error: RequestError | undefined): void {
    if (this.cacheKey) {
      if (data === undefined) cache.remove(this.cacheKey);
      else cache.write(this.cacheKey, this.storedPart(data));
    }
    this.publish(data, error);
  }

  private publish(data: Data | undefined, error: RequestError | undefined): void {
    const shown = this.query;
    // An unchanged answer keeps its identity, so nothing is drawn again.
    const unchanged = isEqual(data, shown.data);
    if (unchanged && error === shown.error) return;
    this.query = { ...shown, data: unchanged ? shown.data : data, error };
    this.changed.emit();
  }
}
