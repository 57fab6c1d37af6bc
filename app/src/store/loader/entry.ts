import isEqual from 'fast-deep-equal';
import { asRequestError, type RequestError } from '@/api/requestError';
import { timing } from '@/config/timing';
import { isOnline } from '@/services/connectivity';
import { isSocketOpen } from '@/services/socket';
import { cache } from '@/services/userStorage';
import { createSignal } from '@/utils/signal';

export interface Reading<Data> {
  /** Undefined until something is cached or fetched. A failed refresh keeps it. */
  data: Data | undefined;
  /** Why the last fetch failed. */
  error: RequestError | undefined;
  /** Fetches again, and resolves when that is over. It never rejects. */
  refresh: () => Promise<void>;
}

type Change<Data> = (data: Data | undefined) => Data | undefined;

/** One key of one resource: its data, its single request in flight, and who shows it. */
export class Entry<Data> {
  reading: Reading<Data>;
  private readonly changed = createSignal();
  private listeners = 0;
  private watchers = 0;
  private failures = 0;
  /** Rises at each reset, which disowns the request in flight. */
  private generation = 0;
  private flight: Promise<void> | undefined;
  private nextFlight: Promise<void> | undefined;
  private changesInFlight: Change<Data>[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly load: (previous: Data | undefined) => Promise<Data>,
    /** Undefined for data that is not stored on the device. */
    private readonly cacheKey: string | undefined,
    private readonly storedPart = (data: Data): Data => data,
  ) {
    this.reading = { data: this.cached(), error: undefined, refresh: () => this.refresh() };
  }

  get watched(): boolean {
    return this.watchers > 0;
  }

  get idle(): boolean {
    return !this.watched && !this.listeners && !this.flight;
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
    this.publish(this.reading.data, undefined);
    return this.fetch();
  }

  /** What is not watched needs no mark: it is fetched whenever it is next watched. */
  invalidate(): void {
    this.failures = 0;
    this.resume();
  }

  revisit(): void {
    if (!this.flight) this.invalidate();
  }

  /** Gives no new retries, so a call that itself takes us offline cannot loop. */
  resume(): void {
    if (isSocketOpen() || this.reading.data === undefined) return this.fetchIfWanted();
    // All that is watched is fetched when the socket opens, so a fetch now would be made twice.
    if (this.watched) this.fetchAfter(timing.socketWait);
  }

  change(change: Change<Data>): void {
    if (this.flight) this.changesInFlight.push(change);
    const data = change(this.reading.data);
    if (data !== this.reading.data) this.keep(data, undefined);
  }

  reset(): void {
    this.generation += 1;
    this.failures = 0;
    this.flight = this.nextFlight = undefined;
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
    if (!this.flight) return (this.flight = this.fly());
    // The request in flight may have been answered before whatever prompted this one.
    const { generation } = this;
    return (this.nextFlight ??= this.flight.then(() => {
      if (generation !== this.generation) return undefined;
      this.nextFlight = undefined;
      return this.flight ?? this.fetch();
    }));
  }

  private async fly(): Promise<void> {
    const { generation } = this;
    clearTimeout(this.timer);
    const outcome = await this.load(this.reading.data).then(
      (answer) => ({ answer }),
      (error: unknown) => ({ error }),
    );
    if (generation !== this.generation) return;
    this.flight = undefined;
    const changes = this.changesInFlight.splice(0);
    if ('error' in outcome) return this.fail(asRequestError(outcome.error));
    this.failures = 0;
    this.keep(
      changes.reduce<Data | undefined>((data, change) => change(data), outcome.answer),
      undefined,
    );
  }

  private fail(error: RequestError): void {
    const delay = timing.loadRetries[this.failures];
    this.failures += 1;
    if (error.undecided && delay) this.fetchAfter(delay);
    if (error.gone) this.keep(undefined, error);
    else this.publish(this.reading.data, error);
  }

  private cached(): Data | undefined {
    return this.cacheKey ? cache.read<Data>(this.cacheKey) : undefined;
  }

  private keep(data: Data | undefined, error: RequestError | undefined): void {
    if (this.cacheKey) {
      if (data === undefined) cache.remove(this.cacheKey);
      else cache.write(this.cacheKey, this.storedPart(data));
    }
    this.publish(data, error);
  }

  private publish(data: Data | undefined, error: RequestError | undefined): void {
    const shown = this.reading;
    // An unchanged answer keeps its identity, so nothing is drawn again.
    const unchanged = isEqual(data, shown.data);
    if (unchanged && error === shown.error) return;
    this.reading = { ...shown, data: unchanged ? shown.data : data, error };
    this.changed.emit();
  }
}
