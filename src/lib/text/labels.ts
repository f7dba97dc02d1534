import type { StockKind, Strategy, Unit, UnplacedReason } from '@/model/enums';
import { MAX_BACKUP_BYTES } from '@/model/limits';
import type { StockItem } from '@/model/stock';
import type { CollectionName } from '@/model/workshop-data';

import { formatSize } from '../length/format-length';
import { formatByteCount, STOCK_NOUNS } from './phrases';

export const KIND_LABELS: Record<StockKind, string> = { sheet: 'Sheet', linear: 'Linear' };

export function getStrategyLabel(strategy: Strategy, kind: StockKind): string {
  const labels: Record<Strategy, string> = {
    offcut_first: 'Offcuts first',
    fewer_new: `Fewer new ${STOCK_NOUNS[kind]}s`,
    easier_cuts: 'Easier cuts',
  };
  return labels[strategy];
}

export const UNPLACED_REASON_LABELS: Record<UnplacedReason, string> = {
  too_large: 'Too large',
  grain_conflict: 'Grain conflict',
  no_stock: 'No stock',
  not_enough_stock: 'Not enough stock',
};

/** In the order in which screens list them. */
export const COLLECTION_LABELS: [CollectionName, string][] = [
  ['projects', 'Projects'],
  ['parts', 'Parts'],
  ['materials', 'Materials'],
  ['stock', 'Stock pieces'],
  ['plans', 'Plans'],
  ['layouts', 'Layouts'],
  ['steps', 'Cut steps'],
  ['unplaced', 'Unplaced parts'],
  ['sessions', 'Cutting sessions'],
  ['remainders', 'Remainders'],
  ['audit', 'History entries'],
];

/** `B7 (600 × 400 mm)` for an offcut, the size alone for new stock. */
export function describeStockPiece(piece: Pick<StockItem, 'length' | 'width' | 'code'>, unit: Unit): string {
  return piece.code ? `${piece.code} (${formatSize(piece, unit)})` : formatSize(piece, unit);
}

export const BACKUP_REFUSALS = {
  damaged: {
    title: 'Backup is damaged or altered',
    advice: 'Its contents no longer match its checksum. Try another copy of the file.',
  },
  not_a_backup: {
    title: 'This file is not a Sawrack backup',
    advice: 'Pick a file named like “Sawrack backup … .json”.',
  },
  newer_version: {
    title: 'This backup is from a newer Sawrack',
    advice: 'Update the app, then import the file again.',
  },
  too_large: {
    title: 'This file is too large',
    advice: `A backup can be at most ${formatByteCount(MAX_BACKUP_BYTES)}.`,
  },
};
