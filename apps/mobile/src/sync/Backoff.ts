const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

/** Runs one callback after an exponentially growing delay, with jitter. */
export class Backoff {
  private attemptCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly getRandomUint32: () => number) {}

  get isWaiting(): boolean {
    return this.timer !== undefined;
  }

  /** Waits between half of the current limit and all of it, so that devices spread out. */
  schedule(callback: () => void): void {
    this.cancel();
    const limitMs = Math.min(INITIAL_DELAY_MS * 2 ** this.attemptCount, MAX_DELAY_MS);
    const delayMs = (limitMs / 2) * (1 + this.getRandomUint32() / 2 ** 32);
    this.attemptCount += 1;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      callback();
    }, delayMs);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  reset(): void {
    this.cancel();
    this.attemptCount = 0;
  }
}
