import type { ReactElement } from 'react';

import { formatSize } from '@/lib/length/format-length';
import type { Size } from '@/model/geometry';
import type { WorkflowContext } from '@/workflows/context';
import { correctPieceSize } from '@/workflows/stock/correct-piece';
import type { StockDetail } from '@/workflows/stock/load-stock-detail';

import { FormScreen, useFormClose } from '../forms/form-screen';
import { SizeRow } from '../forms/length-row';
import { useSizeForm } from '../forms/use-size-form';
import { Card } from '../ui/card';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { getPieceName } from './stock-status';
import { useReplanOffer } from './use-replan-offer';

export function MeasurePieceScreen({ detail }: { detail: StockDetail }): ReactElement {
  const { piece, quantity, material, reservedFor } = detail;
  const offerReplan = useReplanOffer();
  const form = useSizeForm(material, piece);
  const closeForm = useFormClose(form);

  async function saveAndClose(workshop: WorkflowContext, size: Size): Promise<void> {
    const result = await correctPieceSize(workshop, { pieceId: piece.id, size });
    closeForm();
    await offerReplan(result);
  }

  return (
    <FormScreen
      form={form}
      title="Correct the size"
      caption={getPieceName(piece, material.kind)}
      saveLabel="Save size"
      onSave={saveAndClose}
    >
      <Card>
        <Text color="neutral">
          It is recorded as {formatSize(piece, material.unit)}. What does it measure?
          {quantity > 1 && ` This changes one of the ${quantity} pieces.`}
        </Text>
        <SizeRow sizeSystem={material} purpose="stock" />
      </Card>
      {reservedFor && (
        <Notice tone="warning" message={`It is reserved for ${reservedFor.name}, which will need a new plan.`} />
      )}
    </FormScreen>
  );
}
