import { getIds, groupBy, indexById } from '@/model/collections';
import type { Unit } from '@/model/enums';
import { requireValue } from '@/model/errors';
import { getArea } from '@/model/geometry';
import type { Material } from '@/model/material';
import { isProjectEditable, type Part } from '@/model/project';
import { getStockLineKey, IN_RACK_FILTER, isUsableStock, type StockItem } from '@/model/stock';
import { canFit, getUsableSize } from '@/planner/fit';
import { matchPieces, type NearMiss, type PartMatch, type RackPiece } from '@/planner/offcuts/match-pieces';
import type { PartShape } from '@/planner/types';

import { type Reader, runQuery, type WorkflowContext } from './context';
import { requireMaterial } from './materials';
import { toStockShape } from './plans/planning-input';
import { listProjectParts, loadProjectNames } from './projects/project-records';
import { loadPieceSources, type PieceSource } from './stock/lineage';

/** 10 mm or 3/8″. */
const NEAR_MISS_TOLERANCE: Record<Unit, number> = { mm: 10, sixteenth_in: 6 };
const FITS_PER_PART = 3;
const FITS_PER_SIZE_SEARCH = 10;
const MAX_YIELD_COUNT = 10;

export interface SuggestedPiece {
  stock: StockItem;
  source: PieceSource | null;
  reservedForName: string | null;
}

type PieceFit = SuggestedPiece & { needsNoCut: boolean };

export interface PieceSuggestions {
  /** The smallest few of `fitCount` pieces. */
  fits: PieceFit[];
  fitCount: number;
  nearMiss: NearMiss<SuggestedPiece> | null;
}

export interface PartSuggestions extends PieceSuggestions {
  part: Part;
}

export interface PossibleYield {
  part: Part;
  projectName: string;
}

type RackEntry = RackPiece & { stock: StockItem };

function listShownEntries({ fits, nearMiss }: PartMatch<RackEntry>, fitLimit: number): RackEntry[] {
  return nearMiss ? [nearMiss.piece] : fits.slice(0, fitLimit);
}

interface MatchRequest {
  parts: PartShape[];
  pieces: StockItem[];
  material: Material;
  projectId: string | null;
  fitLimit: number;
}

async function suggestPieces(reader: Reader, request: MatchRequest): Promise<PieceSuggestions[]> {
  const { parts, pieces, material, projectId, fitLimit } = request;
  const rack = pieces.map((stock): RackEntry => {
    const shape = toStockShape(stock);
    const { length, width } = getUsableSize(shape, material.edgeTrim);
    return { length, width, hasGrain: shape.hasGrain, isReserved: !isUsableStock(stock, projectId), stock };
  });
  const matches = matchPieces(parts, rack, NEAR_MISS_TOLERANCE[material.unit]);

  const shownPieces = matches.flatMap((match) => listShownEntries(match, fitLimit)).map(({ stock }) => stock);
  const sources = await loadPieceSources(reader, shownPieces);
  const projectNames = await loadProjectNames(
    reader,
    shownPieces.map((stock) => stock.reservedForProjectId),
  );
  const describeEntry = ({ stock }: RackEntry): SuggestedPiece => ({
    stock,
    source: sources.get(stock.sourceSessionId) ?? null,
    reservedForName: projectNames.get(stock.reservedForProjectId) ?? null,
  });

  return matches.map(({ fits, nearMiss }, partIndex) => ({
    fits: fits
      .slice(0, fitLimit)
      .map((entry) => ({ ...describeEntry(entry), needsNoCut: getArea(entry.stock) === getArea(parts[partIndex]) })),
    fitCount: fits.length,
    nearMiss: nearMiss && { ...nearMiss, piece: describeEntry(nearMiss.piece) },
  }));
}

function getSuggestionRank({ fits }: PieceSuggestions): number {
  if (fits.length === 0) return 2;
  return fits[0].needsNoCut ? 0 : 1;
}

/** An offcut that one part would use whole is named last for the other parts. */
function demoteExactFits(suggestions: PieceSuggestions[]): PieceSuggestions[] {
  const exactFitIds = new Set(suggestions.flatMap(({ fits: [best] }) => (best?.needsNoCut ? best.stock.id : [])));
  const isTaken = (fit: PieceFit): boolean => !fit.needsNoCut && exactFitIds.has(fit.stock.id);
  return suggestions.map((suggestion) => ({
    ...suggestion,
    fits: [...suggestion.fits.filter((fit) => !isTaken(fit)), ...suggestion.fits.filter(isTaken)],
  }));
}

/** The project's parts that fit, or nearly fit, an offcut. Those that need no cut come first. */
export function listOffcutSuggestions(context: WorkflowContext, projectId: string): Promise<PartSuggestions[]> {
  return runQuery(context, async (reader) => {
    const project = await reader.projects.find(projectId);
    if (!project || !isProjectEditable(project)) return [];
    const { materialId } = project;
    const [material, parts, pieces] = await Promise.all([
      requireMaterial(reader, materialId),
      listProjectParts(reader, projectId),
      reader.stock.list({ ...IN_RACK_FILTER, materialId, origin: 'offcut', needsCheck: false }),
    ]);
    const suggestions = await suggestPieces(reader, { parts, pieces, material, projectId, fitLimit: FITS_PER_PART });
    return demoteExactFits(suggestions)
      .map((suggestion, index) => ({ ...suggestion, part: parts[index] }))
      .filter(({ fitCount, nearMiss }) => fitCount > 0 || nearMiss !== null)
      .sort((first, second) => getSuggestionRank(first) - getSuggestionRank(second));
  });
}

/** The smallest pieces, offcut or new, that hold a size. */
export function findPiecesForSize(
  context: WorkflowContext,
  { materialId, part }: { materialId: string; part: PartShape },
): Promise<PieceSuggestions> {
  return runQuery(context, async (reader) => {
    const material = await requireMaterial(reader, materialId);
    const rack = await reader.stock.list({ ...IN_RACK_FILTER, materialId, needsCheck: false });
    const pieces = [...groupBy(rack, getStockLineKey).values()].map(([firstOfLine]) => firstOfLine);
    const request = { parts: [part], pieces, material, projectId: null, fitLimit: FITS_PER_SIZE_SEARCH };
    const [suggestions] = await suggestPieces(reader, request);
    return suggestions;
  });
}

/** The largest parts of open projects that an available offcut could yield. */
export async function listPossibleYields(reader: Reader, piece: StockItem): Promise<PossibleYield[]> {
  if (piece.origin !== 'offcut' || !isUsableStock(piece, null)) return [];
  const projects = await reader.projects.list({ materialId: piece.materialId, status: ['draft', 'planned'] });
  const projectById = indexById(projects);
  const parts = await reader.parts.list({ projectId: getIds(projects), removedAt: null });
  const { hasGrain } = toStockShape(piece);
  return parts
    .filter((part) => canFit(part, piece, hasGrain))
    .sort((first, second) => getArea(second) - getArea(first))
    .slice(0, MAX_YIELD_COUNT)
    .map((part) => ({
      part,
      projectName: requireValue(projectById.get(part.projectId), `project ${part.projectId}`).name,
    }));
}
