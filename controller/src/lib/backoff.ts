/** Exponential back-off with jitter, so that controllers do not all reconnect at the same time. */
export class Backoff {
  private attemptCount = 0;

  constructor(
    private readonly initialDelayMs = 250,
    private readonly maxDelayMs = 15_000,
  ) {}

  getNextDelayMs(): number {
    const ceilingMs = Math.min(this.maxDelayMs, this.initialDelayMs * 2 ** this.attemptCount);
    this.attemptCount += 1;
    return Math.round(ceilingMs * (0.5 + Math.random() / 2));
  }

  reset(): void {
    this.attemptCount = 0;
  }
}
