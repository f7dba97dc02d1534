export type Rule =
  /** Each layout uses an existing piece of stock and holds a part, and no stock is overdrawn. */
  | 'stock'
  /** New stock loses exactly its trim on every edge before any other cut, and offcuts lose none. */
  | 'trim'
  /** Each cut runs edge to edge through a piece that exists at that step. */
  | 'cut'
  /** Each part lies inside the usable area. */
  | 'bounds'
  /** The cuts free each part exactly to size, which also excludes overlaps and a missing kerf. */
  | 'size'
  | 'grain'
  /** The listed leftovers are exactly the pieces that remain. */
  | 'leftover'
  /** Each part instance is either placed or reported as unplaced, once. */
  | 'count';

export interface Violation {
  rule: Rule;
  message: string;
}

/** A check that yields about once a millisecond on an interpreter. */
export type Check<Result = void> = Generator<void, Result, void>;

const STEPS_PER_YIELD = 400;

export class ViolationReport {
  readonly violations: Violation[] = [];
  /** Prefix of the messages that follow. */
  subject = 'plan';
  private stepCount = 0;

  addViolation(rule: Rule, message: string): void {
    this.violations.push({ rule, message: `${this.subject}: ${message}` });
  }

  /** Returns true where the caller must yield. */
  countStep(): boolean {
    return ++this.stepCount % STEPS_PER_YIELD === 0;
  }
}
