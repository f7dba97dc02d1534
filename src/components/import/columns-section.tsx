import type { ReactElement } from 'react';

import { useDialogs } from '@/hooks/use-dialogs';
import { COLUMN_ROLE_LABELS, type ColumnRole, type SourceList } from '@/lib/cut-list/types';
import { truncateText } from '@/lib/text/phrases';

import { Card } from '../ui/card';
import { Chip, ChipGroup } from '../ui/chip';
import { Section } from '../ui/section';

const COLUMN_ROLES = Object.keys(COLUMN_ROLE_LABELS) as ColumnRole[];
const MAX_HEADER_LENGTH = 18;

export function ColumnsSection({
  columns,
  onChange,
}: {
  columns: SourceList['columns'];
  onChange: (index: number, role: ColumnRole) => void;
}): ReactElement {
  const { showMenu } = useDialogs();
  return (
    <Section title="Columns" caption="Tap one to change how it is read.">
      <Card>
        <ChipGroup>
          {columns.map(({ header, sample, role, unit }, index) => {
            const name = truncateText(header || sample || `Column ${index + 1}`, MAX_HEADER_LENGTH);
            const options = COLUMN_ROLES.map((option) => ({
              label: COLUMN_ROLE_LABELS[option],
              isSelected: option === role,
              onSelect: () => onChange(index, option),
            }));
            const unitSuffix = unit && role !== 'ignored' ? ` (${unit})` : '';
            return (
              <Chip
                key={index}
                label={`${name} → ${COLUMN_ROLE_LABELS[role]}${unitSuffix}`}
                isHighlighted={role !== 'ignored'}
                onPress={() => showMenu(`Read “${name}” as`, options)}
              />
            );
          })}
        </ChipGroup>
      </Card>
    </Section>
  );
}
