// Both services accept a token for an hour, and Apple refuses a new one more than every 20 minutes.
const renewMs = 50 * 60 * 1000;

/** A service's access token, made once for all pushes that need it at the same time. */
export class Bearer {
  private current?: { token: Promise<string>; madeAt: number };

  constructor(private readonly make: (signal: AbortSignal) => Promise<string>) {}

  async header(signal: AbortSignal): Promise<string> {
    if (!this.current || Date.now() - this.current.madeAt > renewMs) {
      const token = this.make(signal);
      this.current = { token, madeAt: Date.now() };
      token.catch(() => this.forget());
    }
    return `Bearer ${await this.current.token}`;
  }

  forget(): void {
    this.current = undefined;
  }
}
