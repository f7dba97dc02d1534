import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { StockInput } from '@/model/stock';
import type { WorkflowContext } from '@/workflows/context';
import { updateStockLine } from '@/workflows/stock/edit-stock';
import type { StockDetail } from '@/workflows/stock/load-stock-detail';

import { FormScreen, useFormClose } from '../forms/form-screen';
import { toSizeText } from '../forms/text-schemas';
import { createStockResolver, StockFields } from './stock-fields';

export function EditStockScreen({ detail: { piece, quantity, material } }: { detail: StockDetail }): ReactElement {
  const form = useForm({
    resolver: createStockResolver(material, piece.origin),
    defaultValues: {
      ...toSizeText(piece, material.unit),
      quantity: String(quantity),
      hasGrain: piece.grain === 'along_length',
      location: piece.location,
    },
  });
  const closeForm = useFormClose(form);

  async function saveAndClose(workshop: WorkflowContext, input: StockInput): Promise<void> {
    await updateStockLine(workshop, { pieceId: piece.id, expectedUpdatedAt: piece.updatedAt, input });
    closeForm();
  }

  return (
    <FormScreen form={form} title="Edit stock" caption={material.name} saveLabel="Save stock" onSave={saveAndClose}>
      <StockFields material={material} origin={piece.origin} hasQuantity={piece.origin === 'new'} />
    </FormScreen>
  );
}
