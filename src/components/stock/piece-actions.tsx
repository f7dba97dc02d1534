import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommand } from '@/hooks/use-command';
import { useDialogs } from '@/hooks/use-dialogs';
import { formatCount } from '@/lib/text/phrases';
import type { WorkflowContext } from '@/workflows/context';
import { reportPieceMissing } from '@/workflows/stock/correct-piece';
import { discardStockLine } from '@/workflows/stock/edit-stock';
import type { StockDetail } from '@/workflows/stock/load-stock-detail';

import { goBack } from '../nav/go-back';
import { RowGroup } from '../ui/card';
import { ItemRow } from '../ui/item-row';
import { Notice } from '../ui/notice';
import { useReplanOffer } from './use-replan-offer';

/** What keeps the record of a racked piece true to the real one. */
export function PieceActions({ detail }: { detail: StockDetail }): ReactElement {
  const { piece, quantity, reservedFor, openSessionId } = detail;
  const { runTask } = useCommand();
  const { requestConfirmation } = useDialogs();
  const offerReplan = useReplanOffer();

  async function confirmMissing(workshop: WorkflowContext): Promise<void> {
    const removal = quantity > 1 ? `One of the ${quantity} pieces leaves your inventory.` : 'It leaves your inventory.';
    const message = reservedFor ? `${removal} ${reservedFor.name} will need a new plan.` : removal;
    const confirmation = {
      title: 'Mark it as missing?',
      message,
      confirmLabel: 'Mark as missing',
      isDestructive: true,
    };
    if (!(await requestConfirmation(confirmation))) return;
    const result = await reportPieceMissing(workshop, piece.id);
    goBack();
    await offerReplan(result);
  }

  async function confirmRemoval(workshop: WorkflowContext): Promise<void> {
    const confirmation = {
      title: `Remove ${formatCount(quantity, 'piece')}?`,
      message: 'Plans will no longer use this stock.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (!(await requestConfirmation(confirmation))) return;
    await discardStockLine(workshop, piece.id);
    goBack();
  }

  if (openSessionId) {
    return (
      <Notice
        message="Can’t find it, or it measures differently? Its project is being cut, so end that session first. Then correct the piece and plan the rest."
        action={{ label: 'Abandon the session', onPress: () => router.navigate(`/sessions/${openSessionId}/abandon`) }}
      />
    );
  }
  return (
    <RowGroup>
      {!reservedFor && (
        <ItemRow icon="create-outline" title="Edit" onPress={() => router.navigate(`/stock/${piece.id}/edit`)} />
      )}
      <ItemRow
        icon="resize-outline"
        title="Measures differently"
        onPress={() => router.navigate(`/stock/${piece.id}/measure`)}
      />
      <ItemRow
        icon="help-outline"
        tone="warning"
        title="Can’t find it"
        trailing={null}
        onPress={() => runTask(confirmMissing)}
      />
      {!reservedFor && (
        <ItemRow
          icon="trash-outline"
          tone="danger"
          title="Remove from inventory"
          trailing={null}
          onPress={() => runTask(confirmRemoval)}
        />
      )}
    </RowGroup>
  );
}
