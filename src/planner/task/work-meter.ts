import type { SlicedTask } from '../types';

/** A computation that yields whenever `WorkMeter.spend` asks it to. */
export type Task<Result = void> = Generator<void, Result, void>;

/** One work unit is about 0.1 µs on an interpreter, so this is about 1.5 ms. */
const UNITS_PER_YIELD = 15_000;

export type Budget = { workUnits: number } | { timeLimitMs: number };

/** Counts work, so that both the yield points and the end of a search are independent of the clock. */
export class WorkMeter {
  /** Fraction of the budget used at the last yield. It passes 1 where mandatory work exceeds the budget. */
  progress = 0;
  private spentUnits = 0;
  private nextYieldUnits = UNITS_PER_YIELD;
  private readonly startTime = performance.now();

  constructor(private readonly budget: Budget) {}

  /** Records work and returns true where the caller must yield. */
  spend(units: number): boolean {
    this.spentUnits += units;
    if (this.spentUnits < this.nextYieldUnits) return false;
    this.nextYieldUnits = this.spentUnits + UNITS_PER_YIELD;
    this.progress =
      'workUnits' in this.budget
        ? this.spentUnits / this.budget.workUnits
        : (performance.now() - this.startTime) / this.budget.timeLimitMs;
    return true;
  }
}

export function* reportProgress<Result>(task: Task<Result>, meter: WorkMeter): SlicedTask<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield Math.min(meter.progress, 1);
  }
}
