import type { ReactElement } from 'react';

import { formatSize } from '@/lib/length/format-length';
import { getLayoutTitle, toSize } from '@/lib/plan/layout-view';
import type { CutStock } from '@/lib/plan/remainders';

import { LayoutDiagram } from '../diagram/layout-diagram';
import { PieceSpotlight, PieceTags } from '../diagram/overlays';
import { Card } from '../ui/card';
import { Tile } from '../ui/icon';
import { ItemRow } from '../ui/item-row';
import { Column } from '../ui/layout';
import { Caption, Heading } from '../ui/text';

interface CutStockCardProps {
  cutStock: CutStock;
  keptKeys: string[];
  onToggleKept: (key: string) => void;
  /** Given when abandoning, where the maker confirms that the piece was really cut. */
  consumption?: { isCut: boolean; onToggle: () => void };
}

const LETTER_COUNT = 26;

/** a, b, … z, aa, bb: unlike part numbers and offcut codes. */
function getRemainderTag(index: number): string {
  return String.fromCharCode('a'.charCodeAt(0) + (index % LETTER_COUNT)).repeat(1 + Math.floor(index / LETTER_COUNT));
}

/** One stock piece with its remainders, each shown where it lies. */
export function CutStockCard({
  cutStock: { view, options },
  keptKeys,
  onToggleKept,
  consumption,
}: CutStockCardProps): ReactElement {
  const { kind, unit } = view.material;
  const title = getLayoutTitle([view]);
  const isCut = consumption?.isCut ?? true;
  const keptPieces = options.filter(({ key }) => keptKeys.includes(key)).map(({ rectangle }) => rectangle);
  const tags = options.map(({ rectangle }, index) => ({ rectangle, text: getRemainderTag(index) }));
  return (
    <Card>
      {consumption ? (
        <ItemRow
          title={`${title} was cut`}
          caption={isCut ? 'It leaves your inventory' : 'It goes back whole'}
          isChecked={isCut}
          onPress={consumption.onToggle}
        />
      ) : (
        <Heading>{title}</Heading>
      )}
      {isCut && (
        <LayoutDiagram
          view={view}
          hasLabels={false}
          renderOverlay={(drawing) => (
            <>
              <PieceSpotlight drawing={drawing} pieces={keptPieces} />
              <PieceTags drawing={drawing} tags={tags} />
            </>
          )}
        />
      )}
      {isCut && options.length === 0 && <Caption>Nothing is left of it.</Caption>}
      {isCut && (
        <Column gap="none">
          {options.map(({ key, rectangle, placedPart }, index) => (
            <ItemRow
              key={key}
              leading={<Tile text={getRemainderTag(index)} tone={keptKeys.includes(key) ? 'brand' : 'neutral'} />}
              title={formatSize(toSize(rectangle, kind), unit)}
              caption={placedPart ? `Already cut as ${placedPart.part.label}` : undefined}
              isChecked={keptKeys.includes(key)}
              onPress={() => onToggleKept(key)}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}
