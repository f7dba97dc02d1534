import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { type Resolver, useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { SHOP_SIZES } from '@/constants/presets';
import { formatCompactSize, formatLength, formatSize } from '@/lib/length/format-length';
import { shortTextSchema } from '@/model/fields';
import type { Size } from '@/model/geometry';
import type { Material } from '@/model/material';
import { canTakeTrim, type StockInput } from '@/model/stock';
import { getUsableSize } from '@/planner/fit';
import { describeTrimConflict } from '@/workflows/materials';

import { PiecePicture } from '../diagram/piece-picture';
import { FormSwitch, FormTextField, type NextTarget } from '../forms/form-fields';
import { SizeRow } from '../forms/length-row';
import {
  createSizeSchemas,
  createTrimmedSchema,
  quantityTextSchema,
  type SizeText,
  toSizeText,
} from '../forms/text-schemas';
import { useTypedSize } from '../forms/use-size-form';
import { Card } from '../ui/card';
import { Chip, ChipScroller } from '../ui/chip';
import { Text } from '../ui/text';

export interface StockValues extends SizeText {
  quantity: string;
  hasGrain: boolean;
  location: string;
}

type Origin = StockInput['origin'];

export function createStockResolver(material: Material, origin: Origin): Resolver<StockValues, unknown, StockInput> {
  const schema = z
    .object({
      ...createSizeSchemas(material, 'stock'),
      quantity: quantityTextSchema,
      hasGrain: z.boolean(),
      location: createTrimmedSchema(shortTextSchema),
    })
    .transform(({ hasGrain, ...fields }, context): StockInput => {
      const conflict = describeTrimConflict({ ...fields, origin }, material);
      if (conflict) context.addIssue({ code: 'custom', path: ['length'], message: conflict });
      return { ...fields, origin, grain: hasGrain ? 'along_length' : 'none' };
    });
  return zodResolver(schema);
}

function ShopSizeChips({ material: { kind, unit } }: { material: Material }): ReactElement {
  const { setValue, clearErrors } = useFormContext<StockValues>();
  function fillSize(size: Size): void {
    const { length, width } = toSizeText(size, unit);
    setValue('length', length, { shouldDirty: true });
    setValue('width', width, { shouldDirty: true });
    clearErrors(['length', 'width']);
  }
  return (
    <ChipScroller>
      {SHOP_SIZES[unit][kind].map((size, index) => (
        <Chip key={index} label={formatCompactSize(size, unit)} onPress={() => fillSize(size)} />
      ))}
    </ChipScroller>
  );
}

function UsableSize({ material }: { material: Material }): ReactElement | null {
  const { edgeTrim, unit } = material;
  const size = useTypedSize(material);
  if (!size || !canTakeTrim({ ...size, origin: 'new' }, edgeTrim)) return null;
  const usableSize = getUsableSize({ ...size, isOffcut: false, hasGrain: false }, edgeTrim);
  return (
    <Text variant="label" color="brand">
      Usable: {formatSize(usableSize, unit)}
      {edgeTrim > 0 && `, after ${formatLength(edgeTrim, unit)} trim`}
    </Text>
  );
}

function GrainSwitch({ material }: { material: Material }): ReactElement {
  const size = useTypedSize(material) ?? SHOP_SIZES[material.unit].sheet[0];
  const hasGrain = useWatch<StockValues, 'hasGrain'>({ name: 'hasGrain' });
  const caption = hasGrain
    ? 'Length is the side along the grain, even if it is shorter.'
    : 'Any part may be turned on it.';
  return (
    <FormSwitch
      name="hasGrain"
      label="Has grain"
      caption={caption}
      leading={<PiecePicture size={size} hasGrain={hasGrain} />}
    />
  );
}

interface StockFieldsProps {
  material: Material;
  origin: Origin;
  hasQuantity: boolean;
  afterSize?: NextTarget;
}

export function StockFields({ material, origin, hasQuantity, afterSize = 'location' }: StockFieldsProps): ReactElement {
  return (
    <Card>
      {origin === 'new' && <ShopSizeChips material={material} />}
      <SizeRow sizeSystem={material} purpose="stock" hasQuantity={hasQuantity} next={afterSize} />
      {origin === 'new' && <UsableSize material={material} />}
      {material.kind === 'sheet' && <GrainSwitch material={material} />}
      <FormTextField name="location" label="Location" placeholder="e.g. Left rack" />
    </Card>
  );
}
