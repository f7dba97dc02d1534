import type { SlicedTask } from '../types';

/** A computation that yields whenever `WorkMeter.spend` asks it to. */
export type Task<Result = void> = Generator<void, Result, void>;

/** One work unit is about 0.1 µs on an interpreter, so this is about 1 ms. */
const UNITS_PER_YIELD = 10_000;

/** Counts work, so that both the yield points and the end of a search are independent of the clock. */
export class WorkMeter {
  /** Fraction of the budget that is used. Every `deadline` in the planner is a value of it. It can exceed 1. */
  progress = 0;
  private spentUnits = 0;
  private nextYieldUnits = UNITS_PER_YIELD;
  private readonly startTime = performance.now();

  /** The budget ends at whichever limit comes first. */
  constructor(
    private readonly workLimit: number,
    private readonly timeLimitMs = Infinity,
  ) {}

  /** Records work and returns true where the caller must yield. */
  spend(units: number): boolean {
    this.spentUnits += units;
    const workFraction = this.spentUnits / this.workLimit;
    if (workFraction > this.progress) this.progress = workFraction;
    if (this.spentUnits < this.nextYieldUnits) return false;
    this.nextYieldUnits = this.spentUnits + UNITS_PER_YIELD;
    this.progress = Math.max(this.progress, (performance.now() - this.startTime) / this.timeLimitMs);
    return true;
  }

  /** The deadline for a step that may use `share` of the budget that remains until `deadline`. */
  splitDeadline(deadline: number, share: number): number {
    return this.progress + (deadline - this.progress) * share;
  }
}

export function* reportProgress<Result>(task: Task<Result>, meter: WorkMeter): SlicedTask<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield Math.min(meter.progress, 1);
  }
}
