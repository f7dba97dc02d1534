import type { ReactElement } from 'react';

import { UNIT_NAMES } from '@/lib/length/format-length';
import type { Unit } from '@/model/enums';

import { Card } from '../ui/card';
import { Tile } from '../ui/icon';
import { Row } from '../ui/layout';
import { SegmentedControl } from '../ui/segmented-control';
import { Caption, Heading } from '../ui/text';

const UNIT_DESCRIPTIONS: Record<Unit, string> = {
  mm: 'New materials are measured in whole millimetres.',
  sixteenth_in: 'New materials are measured to 1/16 of an inch.',
};

export function UnitCard({ unit, onChange }: { unit: Unit; onChange: (unit: Unit) => void }): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Tile icon="resize-outline" />
        <Heading>Units</Heading>
      </Row>
      <SegmentedControl label="Units" options={UNIT_NAMES} value={unit} onChange={onChange} />
      <Caption>
        {UNIT_DESCRIPTIONS[unit]} Each material keeps its own unit, so a change here never alters a saved size.
      </Caption>
    </Card>
  );
}
