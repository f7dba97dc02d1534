import type { Tone } from '@/constants/theme';
import { STOCK_NOUNS } from '@/lib/text/phrases';
import type { StockKind } from '@/model/enums';
import type { StockItem } from '@/model/stock';

export function getStockBadge(piece: StockItem): { label: string; tone: Tone } {
  if (piece.discardedAt) return { label: 'Removed', tone: 'neutral' };
  if (piece.needsCheck) return { label: 'To check', tone: 'danger' };
  if (piece.status === 'reserved') return { label: 'Reserved', tone: 'warning' };
  return piece.status === 'consumed' ? { label: 'Consumed', tone: 'neutral' } : { label: 'Available', tone: 'success' };
}

/** `Offcut B7` or `New sheet`. */
export function getPieceName(piece: StockItem, kind: StockKind): string {
  return piece.origin === 'offcut' ? `Offcut ${piece.code}` : `New ${STOCK_NOUNS[kind]}`;
}
