import type { CutType, StockKind, Strategy, UnplacedReason } from '@/model/enums';
import type { Rectangle, Size } from '@/model/geometry';

export interface StockShape extends Size {
  isOffcut: boolean;
  hasGrain: boolean;
}

export interface PartShape extends Size {
  grainLocked: boolean;
}

export interface JobStock extends StockShape {
  quantity: number;
}

export interface JobPart extends PartShape {
  quantity: number;
}

export interface PlanningJob {
  kind: StockKind;
  kerf: number;
  trim: number;
  /** Shortest side from which a leftover is worth keeping. */
  keepSize: number;
  stock: JobStock[];
  parts: JobPart[];
  /** True where the material has reserved or consumed stock, which turns `no_stock` into `not_enough_stock`. */
  hasUnavailableStock: boolean;
}

export interface PlannedPlacement {
  partIndex: number;
  x: number;
  y: number;
  rotated: boolean;
}

/**
 * One edge-to-edge cut through `piece`. Axis x is a crosscut at x = `position` and axis y a rip at y = `position`.
 * A `split` removes `position` to `position + kerf`. A trim cut removes everything on the outer side of `position`.
 */
export interface PlannedCut {
  type: CutType;
  axis: 'x' | 'y';
  position: number;
  piece: Rectangle;
}

/** The plan for one physical piece. Coordinates start at the corner of the untrimmed stock. */
export interface PlannedLayout {
  stockIndex: number;
  placements: PlannedPlacement[];
  /** In sawing order, trim cuts included. */
  cuts: PlannedCut[];
  /** Every piece that is left after the last cut and is no part, however small. Trim strips are excluded. */
  leftovers: Rectangle[];
}

export interface UnplacedInstance {
  partIndex: number;
  reason: UnplacedReason;
}

export interface PlanMetrics {
  newStockCount: number;
  offcutCount: number;
  /** Rounded to one decimal; 0 where nothing is placed. */
  utilizationPct: number;
  cutCount: number;
  /** Usable area opened, less part area. */
  wasteArea: number;
}

export interface CandidatePlan {
  /** Identical layouts are adjacent. */
  layouts: PlannedLayout[];
  unplaced: UnplacedInstance[];
  metrics: PlanMetrics;
}

export interface PlanningResult {
  /** Strategies that chose identical layouts share one object. */
  candidates: Record<Strategy, CandidatePlan>;
  /** True where a lower bound proves that no plan places the same parts on fewer new pieces than `fewer_new`. */
  isNewStockCountOptimal: boolean;
  /** New pieces needed with every offcut left out. Null where new stock alone cannot hold the same parts. */
  newStockCountWithoutOffcuts: number | null;
}

/** A layout from an earlier run on the same parts. It names its stock by shape, because stock indexes change. */
export interface KnownLayout extends Omit<PlannedLayout, 'stockIndex'> {
  stock: StockShape;
}

export interface PlanningOptions {
  /** Multiplies the default work budget. */
  effort?: number;
  /** Replaces the work budget with a wall-clock limit. The result is then not reproducible. */
  timeLimitMs?: number;
  /** Plans that join the pool if they validate against this job, so that the result is never worse than they are. */
  knownPlans?: KnownLayout[][];
}

export interface PurchaseResult {
  /** Pieces to buy, by index into the shop sizes. */
  quantities: number[];
  /** Part instances that fit neither the job's stock nor a shop size. */
  unplacedCount: number;
  /** The plan behind `quantities`, for `PlanningOptions.knownPlans` once the stock is bought. */
  layouts: KnownLayout[];
}

/** Work that yields its progress, from 0 to 1, every few milliseconds. */
export type SlicedTask<Result> = Generator<number, Result, void>;
