import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDialogs } from '@/hooks/use-dialogs';
import { formatCount } from '@/lib/text/phrases';
import type { Material } from '@/model/material';
import type { InventoryFilter } from '@/workflows/stock/list-inventory';

import { Chip, ChipScroller } from '../ui/chip';
import { Column } from '../ui/layout';
import { Notice } from '../ui/notice';
import { SearchField } from '../ui/search-field';
import { SegmentedControl } from '../ui/segmented-control';

const CATEGORY_LABELS = { in_rack: 'In stock', new: 'New', offcut: 'Offcuts', consumed: 'Consumed' };

interface InventoryFiltersProps {
  filter: InventoryFilter;
  materials: Material[];
  needsCheckCount: number;
  onChange: (changes: Partial<InventoryFilter>) => void;
}

export function InventoryFilters({
  filter,
  materials,
  needsCheckCount,
  onChange,
}: InventoryFiltersProps): ReactElement {
  const { showMenu } = useDialogs();
  const { materialId, category } = filter;
  const materialOptions = [{ id: null, name: 'All materials' }, ...materials].map(({ id, name }) => ({
    label: name,
    isSelected: id === materialId,
    onSelect: () => onChange({ materialId: id }),
  }));

  if (category === 'needs_check') {
    return (
      <Notice
        tone="warning"
        message="Showing the pieces that a merge left in doubt."
        action={{ label: 'Show all stock', onPress: () => onChange({ category: 'in_rack' }) }}
      />
    );
  }
  return (
    <Column>
      <SearchField label="Find by code or location" onSearch={(searchText) => onChange({ searchText })} />
      <SegmentedControl
        label="Show"
        options={CATEGORY_LABELS}
        value={category}
        onChange={(value) => onChange({ category: value })}
      />
      {materials.length > 0 && (
        <ChipScroller>
          <Chip
            label={materialOptions.find(({ isSelected }) => isSelected)?.label ?? ''}
            icon="funnel-outline"
            isHighlighted={materialId !== null}
            onPress={() => showMenu('Show material', materialOptions)}
          />
          <Chip
            label="Have I a piece for this?"
            icon="scan-outline"
            isHighlighted
            onPress={() => router.navigate(`/stock/find?materialId=${materialId ?? ''}`)}
          />
        </ChipScroller>
      )}
      {needsCheckCount > 0 && (
        <Notice
          tone="warning"
          message={`A merge left ${formatCount(needsCheckCount, 'piece')} in doubt.`}
          action={{
            label: 'Check them',
            onPress: () => onChange({ category: 'needs_check', materialId: null, searchText: '' }),
          }}
        />
      )}
    </Column>
  );
}
