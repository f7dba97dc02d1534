import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Size } from '@/model/geometry';
import type { SizeSystem } from '@/model/material';

import { createSizeSchemas, parseSizeText, type SizeText, toSizeText } from './text-schemas';

/** A form that holds only the size of a stock piece. */
export function useSizeForm(sizeSystem: SizeSystem, initialSize?: Size): UseFormReturn<SizeText, unknown, Size> {
  return useForm({
    resolver: zodResolver(z.object(createSizeSchemas(sizeSystem, 'stock'))),
    defaultValues: toSizeText(initialSize, sizeSystem.unit),
  });
}

/** The size in the enclosing form's `length` and `width` fields, or null while it is incomplete or invalid. */
export function useTypedSize(sizeSystem: SizeSystem): Size | null {
  const [length, width] = useWatch<SizeText, ['length', 'width']>({ name: ['length', 'width'] });
  return parseSizeText({ length, width }, sizeSystem);
}
