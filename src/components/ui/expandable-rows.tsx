import { type ReactElement, useState } from 'react';

import { formatInteger } from '@/lib/text/phrases';

import { Button } from './button';
import { RowGroup } from './card';

const ROWS_PER_EXPANSION = 25;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** The returned element needs a key. */
  renderItem: (item: Item) => ReactElement;
}

/** A card with the first rows of a list that may be long, and a button for more. */
export function ExpandableRows<Item>({ items, initialCount, renderItem }: ExpandableRowsProps<Item>): ReactElement {
  const [rowLimit, setRowLimit] = useState(initialCount);
  // A button for one more row would take that row's room.
  const shownCount = items.length === rowLimit + 1 ? items.length : rowLimit;
  const hiddenCount = items.length - shownCount;
  return (
    <RowGroup>
      {items.slice(0, shownCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${formatInteger(hiddenCount)})`}
          variant="link"
          onPress={() => setRowLimit(rowLimit + ROWS_PER_EXPANSION)}
        />
      )}
    </RowGroup>
  );
}
