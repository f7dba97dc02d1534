import type { Task, WorkMeter } from '../task/work-meter';

const TOLERANCE = 1e-7;
/** Pricing stops at the first improving column once it has seen this many. */
const PRICING_WINDOW = 40;
/** Guards against cycling, which the perturbed right-hand sides already make unlikely. */
const MAX_PIVOTS_PER_ROW = 50;

/** A sparse column. */
export interface Column {
  cost: number;
  rows: number[];
  coefficients: number[];
}

/**
 * Minimises cost · x subject to A x = `rightHandSides` and x ≥ 0, by the revised simplex method with a dense inverse.
 * Columns may be added between calls of `optimize`, which resumes from the current basis.
 */
export class Simplex<Variable extends Column> {
  readonly duals: Float64Array;
  /** `values[row]` is the value of the variable `basis[row]`. */
  readonly values: Float64Array;
  readonly basis: Variable[];
  readonly columns: Variable[];
  private readonly inverse: Float64Array[];
  private readonly direction: Float64Array;
  private readonly nonzeroIndexes: Int32Array;
  private pricingCursor = 0;
  private pendingWork = 0;

  /** `unitColumns[row]` has a single coefficient of 1 in that row. Together they are the first basis. */
  constructor(rightHandSides: number[], unitColumns: Variable[]) {
    const rowCount = rightHandSides.length;
    this.duals = Float64Array.from(unitColumns, (column) => column.cost);
    this.values = Float64Array.from(rightHandSides, (value, row) => value + 1e-6 * (1 + ((row * 0.618) % 1)));
    this.basis = unitColumns.slice();
    this.columns = unitColumns.slice();
    this.inverse = unitColumns.map((_, row) => new Float64Array(rowCount).fill(1, row, row + 1));
    this.direction = new Float64Array(rowCount);
    this.nonzeroIndexes = new Int32Array(rowCount);
  }

  getObjective(): number {
    return this.basis.reduce((sum, column, row) => sum + column.cost * this.values[row], 0);
  }

  getReducedCost({ cost, rows, coefficients }: Column): number {
    const { duals } = this;
    let reducedCost = cost;
    for (let index = 0; index < rows.length; index++) reducedCost -= duals[rows[index]] * coefficients[index];
    return reducedCost;
  }

  *optimize(meter: WorkMeter): Task {
    for (let pivotCount = 0; pivotCount < MAX_PIVOTS_PER_ROW * this.basis.length; pivotCount++) {
      const entering = this.findEnteringColumn();
      const hasPivoted = entering !== null && this.pivot(entering);
      const work = this.pendingWork;
      this.pendingWork = 0;
      if (meter.spend(work)) yield;
      if (!hasPivoted) return;
    }
  }

  private findEnteringColumn(): Variable | null {
    const { columns } = this;
    let entering: Variable | null = null;
    let minReducedCost = -TOLERANCE;
    for (let count = 0; count < columns.length && (entering === null || count < PRICING_WINDOW); count++) {
      // Backwards, because the newest columns are the likeliest to improve.
      this.pricingCursor = (this.pricingCursor || columns.length) - 1;
      const column = columns[this.pricingCursor];
      const reducedCost = this.getReducedCost(column);
      this.pendingWork += 2 + column.rows.length;
      if (reducedCost < minReducedCost) {
        minReducedCost = reducedCost;
        entering = column;
      }
    }
    return entering;
  }

  /** Fills `direction` with the entering column in terms of the basis, and applies the ratio test. */
  private findLeavingRow({ rows, coefficients }: Column): number {
    const { inverse, direction, values } = this;
    let leavingRow = -1;
    let minRatio = Infinity;
    for (let row = 0; row < inverse.length; row++) {
      const inverseRow = inverse[row];
      let entry = 0;
      for (let index = 0; index < rows.length; index++) entry += inverseRow[rows[index]] * coefficients[index];
      direction[row] = entry;
      if (entry > TOLERANCE && values[row] / entry < minRatio) {
        minRatio = values[row] / entry;
        leavingRow = row;
      }
    }
    this.pendingWork += inverse.length * (1 + rows.length);
    return leavingRow;
  }

  private pivot(entering: Variable): boolean {
    const leavingRow = this.findLeavingRow(entering);
    if (leavingRow < 0) return false;
    const { inverse, direction, values, duals, nonzeroIndexes } = this;
    const rowCount = inverse.length;
    const reducedCost = this.getReducedCost(entering);
    const pivotRow = inverse[leavingRow];
    const pivotEntry = direction[leavingRow];

    let nonzeroCount = 0;
    for (let index = 0; index < rowCount; index++) {
      const entry = pivotRow[index] / pivotEntry;
      const isNonzero = entry > 1e-12 || entry < -1e-12;
      pivotRow[index] = isNonzero ? entry : 0;
      if (!isNonzero) continue;
      duals[index] += reducedCost * entry;
      nonzeroIndexes[nonzeroCount++] = index;
    }

    const step = Math.max(0, values[leavingRow] / pivotEntry);
    for (let row = 0; row < rowCount; row++) {
      const factor = direction[row];
      if (row === leavingRow || (factor < 1e-12 && factor > -1e-12)) continue;
      const inverseRow = inverse[row];
      for (let position = 0; position < nonzeroCount; position++) {
        const index = nonzeroIndexes[position];
        inverseRow[index] -= factor * pivotRow[index];
      }
      values[row] -= factor * step;
      this.pendingWork += nonzeroCount;
    }
    values[leavingRow] = step;
    this.basis[leavingRow] = entering;
    this.pendingWork += 3 * rowCount;
    return true;
  }
}
