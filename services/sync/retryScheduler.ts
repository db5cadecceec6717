const FIRST_RETRY_MILLISECONDS = 2_000;
const MAXIMUM_RETRY_MILLISECONDS = 120_000;

/** The delay is random within its upper half, so that phones do not return together after an outage. */
function getRetryDelay(failureCount: number): number {
  const maximumDelay = Math.min(
    MAXIMUM_RETRY_MILLISECONDS,
    FIRST_RETRY_MILLISECONDS * 2 ** (failureCount - 1),
  );
  return maximumDelay * (0.5 + Math.random() / 2);
}

/** Runs `task` one call at a time, and repeats it with exponential backoff while it resolves to `retry`. */
export class RetryScheduler {
  private isStarted = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastRun: Promise<void> = Promise.resolve();
  private hasQueuedRun = false;

  /** `task` must not reject. */
  constructor(private readonly task: () => Promise<'done' | 'retry'>) {}

  /** Timers are set only between `start` and `stop`. */
  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.timer);
  }

  /** Replaces any run that is waiting for its time. */
  runAfter(delayMilliseconds: number): void {
    clearTimeout(this.timer);
    if (this.isStarted) this.timer = setTimeout(() => void this.enqueueRun(), delayMilliseconds);
  }

  /** Resets the backoff. Resolves at the end of a run that starts after this call. */
  runNow(): Promise<void> {
    this.failureCount = 0;
    return this.enqueueRun();
  }

  private enqueueRun(): Promise<void> {
    if (!this.hasQueuedRun) this.lastRun = this.lastRun.then(() => this.runTask());
    this.hasQueuedRun = true;
    return this.lastRun;
  }

  private async runTask(): Promise<void> {
    this.hasQueuedRun = false;
    clearTimeout(this.timer);
    const outcome = await this.task();
    this.failureCount = outcome === 'retry' ? this.failureCount + 1 : 0;
    if (outcome === 'retry') this.runAfter(getRetryDelay(this.failureCount));
  }
}
