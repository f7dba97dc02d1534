import { formatLength } from '@/lib/length/format-length';
import { KIND_LABELS } from '@/lib/text/labels';
import { joinDetails } from '@/lib/text/phrases';
import type { StockKind } from '@/model/enums';
import type { MaterialInput } from '@/model/material';

import type { IconName } from '../ui/icon';

export const KIND_ICONS: Record<StockKind, IconName> = {
  sheet: 'grid-outline',
  linear: 'reorder-four-outline',
};

export function describeMaterial({ kind, unit, thickness, kerf, edgeTrim, hasGrain }: MaterialInput): string {
  return joinDetails(
    KIND_LABELS[kind],
    formatLength(thickness, unit),
    `kerf ${formatLength(kerf, unit)}`,
    edgeTrim > 0 && `trim ${formatLength(edgeTrim, unit)}`,
    hasGrain && 'grain',
  );
}
