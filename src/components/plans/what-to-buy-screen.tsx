import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { SHOP_SIZES } from '@/constants/presets';
import { formatCompactSize } from '@/lib/length/format-length';
import { toggleMember } from '@/model/collections';
import type { Size } from '@/model/geometry';
import type { ProjectDetail } from '@/workflows/projects/load-project';

import { SizeRow } from '../forms/length-row';
import { useSizeForm } from '../forms/use-size-form';
import { Screen } from '../nav/screen';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Chip, ChipGroup } from '../ui/chip';
import { Section } from '../ui/section';
import { Caption } from '../ui/text';
import { ShoppingResult } from './shopping-result';

export function WhatToBuyScreen({ detail }: { detail: ProjectDetail }): ReactElement {
  const { project, material } = detail;
  const [sizes, setSizes] = useState(SHOP_SIZES[material.unit][material.kind]);
  const [selectedSizes, setSelectedSizes] = useState([sizes[0]]);
  const [isAddingSize, setIsAddingSize] = useState(false);
  const form = useSizeForm(material);
  const getLabel = (size: Size): string => formatCompactSize(size, material.unit);

  const addSize = form.handleSubmit((size) => {
    const isOtherSize = (other: Size): boolean => getLabel(other) !== getLabel(size);
    setSizes([...sizes.filter(isOtherSize), size]);
    setSelectedSizes([...selectedSizes.filter(isOtherSize), size]);
    setIsAddingSize(false);
    form.reset();
  });

  return (
    <Screen title="What to buy" hasFields caption={`${material.name} for ${project.name}`}>
      <Section title="Sizes that your shop sells">
        <Card>
          <ChipGroup>
            {sizes.map((size) => (
              <Chip
                key={getLabel(size)}
                label={getLabel(size)}
                isSelected={selectedSizes.includes(size)}
                onPress={() => setSelectedSizes(toggleMember(selectedSizes, size))}
              />
            ))}
            {!isAddingSize && <Chip label="Another size" icon="add" onPress={() => setIsAddingSize(true)} />}
          </ChipGroup>
          {isAddingSize && (
            <FormProvider {...form}>
              <SizeRow sizeSystem={material} purpose="stock" next={addSize} />
              <Button label="Add this size" variant="secondary" onPress={addSize} />
            </FormProvider>
          )}
        </Card>
      </Section>
      {selectedSizes.length > 0 ? (
        <ShoppingResult key={selectedSizes.map(getLabel).join()} detail={detail} shopSizes={selectedSizes} />
      ) : (
        <Caption isCentered>Tick at least one size.</Caption>
      )}
    </Screen>
  );
}
