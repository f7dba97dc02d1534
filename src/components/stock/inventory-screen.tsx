import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useWhileFocused } from '@/hooks/use-while-focused';
import { formatCount } from '@/lib/text/phrases';
import { useInventoryQuery, useMaterialsQuery } from '@/store/api';
import type { InventoryFilter } from '@/workflows/stock/list-inventory';

import { VirtualRowGroup } from '../nav/screen';
import { ScreenFrame } from '../nav/screen-frame';
import type { Action } from '../ui/button';
import { QueryFallback } from '../ui/query-fallback';
import { StatusView } from '../ui/status-view';
import { InventoryFilters } from './inventory-filters';
import { InventoryRow } from './inventory-row';

const BATCHES_PER_PAGE = 60;
const INITIAL_FILTER: InventoryFilter = {
  materialId: null,
  category: 'in_rack',
  searchText: '',
  batchLimit: BATCHES_PER_PAGE,
};

function NoStock({ filter, addAction }: { filter: InventoryFilter; addAction: Action }): ReactElement {
  if (filter.searchText !== '')
    return (
      <StatusView icon="search-outline" title="No matches" message="No piece in this view has that code or location." />
    );
  switch (filter.category) {
    case 'needs_check':
      return (
        <StatusView icon="checkmark-circle-outline" title="All checked" message="No piece is waiting for a check." />
      );
    case 'consumed':
      return (
        <StatusView icon="cut-outline" title="Nothing consumed yet" message="Stock moves here once you have cut it." />
      );
    case 'offcut':
      return (
        <StatusView
          icon="layers-outline"
          title="No offcuts yet"
          message="Keep remainders after cutting, or add the scraps that you already have."
          action={addAction}
        />
      );
    default:
      return (
        <StatusView
          icon="layers-outline"
          title="No stock yet"
          message="Add the sheets, bars and offcuts in your shop, and plans will use them."
          action={addAction}
        />
      );
  }
}

export function InventoryScreen(): ReactElement {
  const materials = useMaterialsQuery().data ?? [];
  const [chosenFilter, setChosenFilter] = useState(INITIAL_FILTER);
  // The chosen material may have been deleted since.
  const filter = {
    ...chosenFilter,
    materialId: materials.find(({ id }) => id === chosenFilter.materialId)?.id ?? null,
  };
  const query = useInventoryQuery(useWhileFocused(filter));
  const inventory = query.error ? undefined : query.data;
  const lines = inventory?.lines ?? [];

  const changeFilter = (changes: Partial<InventoryFilter>): void =>
    setChosenFilter((current) => ({ ...current, batchLimit: BATCHES_PER_PAGE, ...changes }));
  const addAction: Action = {
    label: 'Add stock',
    icon: 'add',
    onPress: () =>
      router.navigate({
        pathname: '/stock/new',
        params: { materialId: filter.materialId ?? '', origin: filter.category === 'offcut' ? 'offcut' : 'new' },
      }),
  };

  return (
    <ScreenFrame
      title="Inventory"
      caption={inventory && formatCount(inventory.pieceCount, 'piece')}
      placement="tab"
      headerAction={{ label: 'Materials', onPress: () => router.navigate('/materials') }}
      floatingAction={lines.length > 0 && addAction}
    >
      <VirtualRowGroup
        items={lines}
        keyExtractor={({ piece }) => piece.id}
        renderItem={(line) => <InventoryRow line={line} />}
        onEndReached={() => inventory?.hasMore && changeFilter({ batchLimit: 2 * filter.batchLimit })}
        header={
          <InventoryFilters
            filter={filter}
            materials={materials}
            needsCheckCount={inventory?.needsCheckCount ?? 0}
            onChange={changeFilter}
          />
        }
        trailer={
          inventory ? (
            lines.length === 0 && <NoStock filter={filter} addAction={addAction} />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </ScreenFrame>
  );
}
