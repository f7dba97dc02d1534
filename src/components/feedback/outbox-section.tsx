import type { ReactElement } from 'react';

import { showErrorToast, showToast } from '@/hooks/toast';
import { useCommand } from '@/hooks/use-command';
import { useDialogs } from '@/hooks/use-dialogs';
import { formatDate } from '@/lib/text/dates';
import { formatCount, joinDetails, truncateText } from '@/lib/text/phrases';
import { UserFacingError } from '@/model/errors';
import type { OutboxMessage } from '@/model/feedback';
import { useUnsentFeedbackQuery } from '@/store/api';
import { deleteFeedback, retryFeedback } from '@/workflows/feedback';

import { Badge } from '../ui/badge';
import { RowGroup } from '../ui/card';
import { ItemRow } from '../ui/item-row';
import { Section } from '../ui/section';

const EXCERPT_LENGTH = 80;

export function showDeliveryStatus(status: OutboxMessage['status']): void {
  if (status === 'sent') showToast('Feedback sent. Thank you.');
  if (status === 'queued') showToast('Not sent yet. Sawrack will try again when it next opens.');
  if (status === 'failed')
    showErrorToast(new UserFacingError('Your message couldn’t be delivered. It is kept in the outbox.'));
}

export function OutboxSection(): ReactElement | null {
  const { data: messages } = useUnsentFeedbackQuery();
  const { runTask } = useCommand();
  const { showMenu } = useDialogs();
  if (!messages?.length) return null;

  function showOptions({ id, message }: OutboxMessage): void {
    showMenu(message, [
      {
        label: 'Retry',
        icon: 'refresh',
        onSelect: () => runTask((workshop) => retryFeedback(workshop, id).then(showDeliveryStatus)),
      },
      {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () => runTask((workshop) => deleteFeedback(workshop, id)),
      },
    ]);
  }

  return (
    <Section title="Outbox" caption="Tap a message to retry or delete it.">
      <RowGroup>
        {messages.map((row) => (
          <ItemRow
            key={row.id}
            title={truncateText(row.message, EXCERPT_LENGTH)}
            isPlain
            caption={joinDetails(formatDate(row.createdAt), formatCount(row.attempts, 'attempt'))}
            trailing={
              row.status === 'failed' ? <Badge label="Failed" tone="danger" /> : <Badge label="Queued" tone="warning" />
            }
            onPress={() => showOptions(row)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
