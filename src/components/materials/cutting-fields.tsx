import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { BLADE_KERFS } from '@/constants/presets';
import { formatBareLength, formatLength } from '@/lib/length/format-length';
import type { SizeSystem } from '@/model/material';

import { type Concept, ConceptPicture } from '../diagram/concept-picture';
import { FormSwitch } from '../forms/form-fields';
import { LengthRow } from '../forms/length-row';
import { Card } from '../ui/card';
import { Chip, ChipScroller } from '../ui/chip';
import { Row } from '../ui/layout';
import { Section } from '../ui/section';
import { Caption } from '../ui/text';
import type { MaterialValues } from './material-form-values';

function Explanation({ concept, text }: { concept: Concept; text: string }): ReactElement {
  return (
    <Row gap="md">
      <ConceptPicture concept={concept} />
      <Caption>{text}</Caption>
    </Row>
  );
}

/** How a material is cut and what of it is kept. */
export function CuttingFields({ kind, unit }: SizeSystem): ReactElement {
  const { setValue } = useFormContext<MaterialValues>();
  const isSheet = kind === 'sheet';
  return (
    <>
      <Section title="Cutting">
        <Card>
          {isSheet && (
            <FormSwitch
              name="hasGrain"
              label="Has grain"
              caption="Parts then keep their length along it, unless you unlock them."
              leading={<ConceptPicture concept="grain" />}
            />
          )}
          <LengthRow
            unit={unit}
            fields={[
              { name: 'kerf', label: 'Kerf', purpose: 'kerf' },
              { name: 'edgeTrim', label: 'Edge trim', purpose: 'trim' },
            ]}
          />
          <ChipScroller>
            {BLADE_KERFS[unit].map(({ name, kerf }) => (
              <Chip
                key={name}
                label={`${name} ${formatLength(kerf, unit)}`}
                onPress={() =>
                  setValue('kerf', formatBareLength(kerf, unit), { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </ChipScroller>
          <Explanation concept="kerf" text="Kerf is the width that the blade turns to dust at each cut." />
          <Explanation
            concept="trim"
            text={`Edge trim comes off ${isSheet ? 'each edge' : 'both ends'} of new stock, kerf included. Offcuts aren’t trimmed.`}
          />
        </Card>
      </Section>
      <Section title="Offcuts">
        <Card>
          <LengthRow unit={unit} fields={[{ name: 'keepSize', label: 'Keep size', purpose: 'other' }]} />
          <Explanation
            concept="keep"
            text={`Leftovers at least this ${isSheet ? 'long and wide' : 'long'} start ticked for the rack.`}
          />
        </Card>
      </Section>
    </>
  );
}
