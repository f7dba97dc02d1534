import { groupBy } from '@/model/collections';
import type { Strategy } from '@/model/enums';
import type { Plan } from '@/model/plan';

import { getStrategyLabel } from '../text/labels';
import { capitalizeFirst, formatCount, formatInteger, formatList, STOCK_NOUNS } from '../text/phrases';

export interface PlanFigure {
  label: string;
  value: string;
}

export function listPlanFigures(plan: Plan, unplacedCount: number): PlanFigure[] {
  return [
    { label: `New ${STOCK_NOUNS[plan.snapshot.material.kind]}s`, value: formatInteger(plan.newStockCount) },
    { label: 'Offcuts', value: formatInteger(plan.offcutCount) },
    { label: 'Utilization', value: `${plan.utilizationPct.toFixed(1)}%` },
    { label: 'Cuts', value: formatInteger(plan.cutCount) },
    { label: 'Unplaced', value: formatInteger(unplacedCount) },
  ];
}

function describeDifference(difference: number, noun: string): string[] {
  return difference === 0 ? [] : [formatCount(Math.abs(difference), `${difference > 0 ? 'more' : 'fewer'} ${noun}`)];
}

/** One line on what `strategy` trades against the plan with the fewest new pieces. */
export function describeTradeOff(strategy: Strategy, plan: Plan, fewerNewPlan: Plan): string {
  const { kind } = plan.snapshot.material;
  if (strategy !== plan.strategy) return `Same layout as ${getStrategyLabel(plan.strategy, kind)}`;
  if (plan.snapshot.stock.length === 0) return 'Nothing could be placed';
  if (plan.id === fewerNewPlan.id) {
    if (plan.newStockCount === 0) return `Opens no new ${STOCK_NOUNS[kind]}s`;
    return `Fewest ${STOCK_NOUNS[kind]}s ${plan.isNewStockCountOptimal ? 'possible' : 'found'}`;
  }
  const differences = [
    ...describeDifference(plan.newStockCount - fewerNewPlan.newStockCount, STOCK_NOUNS[kind]),
    ...describeDifference(plan.offcutCount - fewerNewPlan.offcutCount, 'offcut'),
    ...describeDifference(plan.cutCount - fewerNewPlan.cutCount, 'cut'),
  ];
  const sameStock = plan.newStockCount === fewerNewPlan.newStockCount ? [`no extra ${STOCK_NOUNS[kind]}s`] : [];
  return capitalizeFirst([...sameStock, ...(differences.length > 0 ? differences : ['another layout'])].join(', '));
}

/** What the plan's offcuts save against planning without the rack, or null where it uses none. */
export function describeOffcutSaving({ snapshot, newStockCount, newStockCountWithoutOffcuts }: Plan): string | null {
  const offcuts = snapshot.stock.filter((piece) => piece.origin === 'offcut');
  if (offcuts.length === 0) return null;

  const locations = [...groupBy(offcuts, (piece) => piece.location).keys()];
  const source = locations.length === 1 && locations[0] ? ` from ${locations[0]}` : '';
  const usage = `Uses ${formatList(offcuts.map((piece) => piece.code ?? 'an offcut'))}${source}`;
  const noun = `new ${STOCK_NOUNS[snapshot.material.kind]}`;
  if (newStockCountWithoutOffcuts === null) return `${usage}: your new stock alone would not be enough.`;
  if (newStockCountWithoutOffcuts <= newStockCount) {
    return `${usage}, which saves nothing here: the job also fits on ${formatCount(newStockCountWithoutOffcuts, noun)} alone.`;
  }
  const needed = newStockCount === 0 ? `no ${noun}s` : formatCount(newStockCount, noun);
  return `${usage}: ${needed} instead of ${newStockCountWithoutOffcuts}.`;
}
