import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormContext, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { shortTextSchema } from '@/model/fields';
import type { Material } from '@/model/material';
import type { PartInput } from '@/model/project';

import { PiecePicture } from '../diagram/piece-picture';
import { FormSwitch, FormTextField } from '../forms/form-fields';
import { SizeRow } from '../forms/length-row';
import {
  createSizeSchemas,
  createTrimmedSchema,
  quantityTextSchema,
  type SizeText,
  toSizeText,
} from '../forms/text-schemas';
import { useTypedSize } from '../forms/use-size-form';
import { IconButton } from '../ui/button';
import { Flexible, Row } from '../ui/layout';

export interface PartValues extends SizeText {
  label: string;
  quantity: string;
  grainLocked: boolean;
}

const PLACEHOLDER_SIZE = { length: 3, width: 2 };

export function toPartValues(part: PartInput, { unit }: Material): PartValues {
  return {
    label: part.label,
    ...toSizeText(part, unit),
    quantity: String(part.quantity),
    grainLocked: part.grainLocked,
  };
}

/** The label may come back empty; the caller supplies a default. */
export function usePartForm(
  material: Material,
  initialValues?: Partial<PartValues>,
): UseFormReturn<PartValues, unknown, PartInput> {
  const schema = z.object({
    label: createTrimmedSchema(shortTextSchema),
    ...createSizeSchemas(material, 'part'),
    quantity: quantityTextSchema,
    grainLocked: z.boolean(),
  });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: { label: '', length: '', width: '', quantity: '', grainLocked: material.hasGrain, ...initialValues },
  });
}

/** The form's `grainLocked` switch, with a picture of the size as typed and a button that swaps its sides. */
export function GrainLockRow({ material }: { material: Material }): ReactElement {
  const { getValues, setValue } = useFormContext<SizeText>();
  const size = useTypedSize(material) ?? PLACEHOLDER_SIZE;
  const isLocked = useWatch<PartValues, 'grainLocked'>({ name: 'grainLocked' });

  function swapSides(): void {
    const { length, width } = getValues();
    setValue('length', width, { shouldDirty: true });
    setValue('width', length, { shouldDirty: true });
  }

  return (
    <Row gap="xs">
      <Flexible>
        <FormSwitch
          name="grainLocked"
          label="Lock grain"
          caption={isLocked ? 'Along the length' : 'May be turned'}
          leading={<PiecePicture size={size} hasGrain={isLocked} />}
        />
      </Flexible>
      <IconButton label="Swap length and width" icon="swap-horizontal" onPress={swapSides} />
    </Row>
  );
}

export function PartFields({ material, onSubmit }: { material: Material; onSubmit?: () => void }): ReactElement {
  return (
    <>
      <FormTextField
        name="label"
        label="Part label"
        placeholder={material.kind === 'sheet' ? 'e.g. Shelf' : 'e.g. Leg'}
        next="length"
      />
      <SizeRow sizeSystem={material} purpose="part" hasQuantity next={onSubmit} />
      {material.kind === 'sheet' && <GrainLockRow material={material} />}
    </>
  );
}
