import { foldText } from '@/model/fold-text';

import { normalizeLengthText } from '../length/parse-length';
import { parseWrittenUnit, type WrittenUnit } from '../length/written-unit';
import type { ColumnRole } from './types';

/** Height and depth become a length, a width or a thickness, depending on the other columns. */
export type HeaderMeaning = Exclude<ColumnRole, 'ignored'> | 'height' | 'depth';

/** English, French and German names, folded and without spaces. Where two columns compete, the earlier name wins. */
const HEADER_NAMES: Record<HeaderMeaning, string> = {
  label: `label partname name names designation description part parts piece component member item panel title
    nom libelle etiquette element bezeichnung benennung bauteil teil teilename beschreibung
    mark ref reference repere partno partnumber id`,
  length: 'length lengths len long longueur lange laenge lg l',
  width: 'width widths wide largeur larg breite breadth w b',
  height: 'height high hauteur hohe hoehe h',
  depth: 'depth deep profondeur tiefe d p',
  thickness: 'thickness thick thk epaisseur ep starke staerke dicke t e',
  size: 'size dimensions dimension dims taille abmessung abmessungen masse mass grosse groesse',
  quantity: `quantity qty count copies pcs pieces noofpieces numberofpieces nooff quant qnty qte quantite nombre nb nbre
    anzahl anz menge stuck stueck stuckzahl stueckzahl stk amount q`,
  material: `materialname material materials nomdelamatiere matiere materiau werkstoff materialbezeichnung
    section profile profil species essence holzart stock`,
  grain:
    'grain graindirection grainlocked grainlock lockgrain fil sensdufil veinage maserung maserrichtung faserrichtung faserverlauf',
  rotation: 'canrotate rotate rotation rotatable allowrotation allowrotate pivoter pivotable drehbar drehen',
  unit: 'unit units unite einheit',
  enabled: 'enabled enable include included active actif aktiv aktiviert',
  rowType: 'materialtype typedematiere typedelamatiere materialtyp materialart type typ',
};

/** Cutting sizes are preferred to plain ones, and plain ones to finished sizes. */
const QUALIFIERS: [pattern: RegExp, penalty: number][] = [
  [
    /^(raw|rough|cutting|cut|zuschnitts?|roh)|(raw|rough|cutting|cut|(de)?debit|brute?|(de)?(de)?coupe|zuschnitt|roh)$/,
    -1000,
  ],
  [/^(part|panel|piece|item|total|teile?)|(required|reqd|needed|total)$/, 500],
  [/^(finished|finish|final|net|fertig)|(finished|finish|finale?|net|finie?|fertig)$/, 1000],
];

const MEANING_BY_NAME = new Map(
  Object.entries(HEADER_NAMES).flatMap(([meaning, names]) =>
    names.split(/\s+/).map((name, rank) => [name, { meaning: meaning as HeaderMeaning, rank }] as const),
  ),
);

export interface HeaderReading {
  meaning: HeaderMeaning;
  /** The lower rank wins among columns with one meaning. */
  rank: number;
  unit: WrittenUnit | null;
}

function splitWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/#/g, ' no')
      .match(/[a-z0-9]+|["']/g) ?? []
  );
}

function findMeaning(name: string): Omit<HeaderReading, 'unit'> | undefined {
  const plain = MEANING_BY_NAME.get(name);
  if (plain) return plain;
  for (const [pattern, penalty] of QUALIFIERS) {
    const qualified = MEANING_BY_NAME.get(name.replace(pattern, ''));
    if (qualified) return { ...qualified, rank: qualified.rank + penalty };
  }
  return undefined;
}

/** Reads a header such as `Length - raw`, `length_mm` or `Länge [cm]`. */
export function readHeader(header: string): HeaderReading | null {
  const spaced = normalizeLengthText(header).replace(/([a-z])([mc]m)$/i, '$1 $2');
  const unit = splitWords(spaced).map(parseWrittenUnit).filter(Boolean).pop() ?? null;
  const withoutRemark = spaced.replace(/[([].*$/s, '');
  for (const text of [spaced, withoutRemark]) {
    const meaning = findMeaning(
      splitWords(text)
        .filter((word) => !parseWrittenUnit(word))
        .join(''),
    );
    if (meaning) return { ...meaning, unit };
  }
  return null;
}
