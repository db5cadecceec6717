/** Each report redraws the screen, and a finer step is not visible. */
const MINIMUM_STEP = 0.01;

/** Turns the items done in successive stages into one rising fraction. */
export class Progress {
  private fraction = 0;
  private reportedFraction = 0;
  private stageEnd = 0;
  private step = 0;

  constructor(private readonly onProgress?: (fraction: number) => void) {}

  /** Completes the current stage, and starts one that takes `itemCount` calls of `advance` to reach `end`. */
  startStage(end: number, itemCount: number): void {
    this.moveTo(this.stageEnd);
    this.step = (end - this.stageEnd) / Math.max(1, itemCount);
    this.stageEnd = end;
  }

  advance(): void {
    this.moveTo(Math.min(this.stageEnd, this.fraction + this.step));
  }

  finish(): void {
    this.onProgress?.(1);
  }

  private moveTo(fraction: number): void {
    this.fraction = fraction;
    if (fraction - this.reportedFraction < MINIMUM_STEP) return;
    this.reportedFraction = fraction;
    this.onProgress?.(fraction);
  }
}
