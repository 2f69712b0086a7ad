/** An interruptible sleep for one loop. Aborting `signal` ends the current and all later sleeps. */
export class Sleeper {
  private endSleep: (() => void) | undefined;

  constructor(private readonly signal: AbortSignal) {
    signal.addEventListener('abort', () => this.wake(), { once: true });
  }

  /** Without `durationMs`, sleeps until `wake` is called. */
  async sleep(durationMs = Infinity): Promise<void> {
    if (this.signal.aborted) return;
    let timer: NodeJS.Timeout | undefined;
    await new Promise<void>((resolve) => {
      this.endSleep = resolve;
      if (durationMs !== Infinity) timer = setTimeout(resolve, Math.max(0, durationMs));
    });
    clearTimeout(timer);
  }

  wake(): void {
    this.endSleep?.();
  }
}
