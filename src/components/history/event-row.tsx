import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';
import { formatDateTime } from '@/lib/text/dates';
import { describeChange } from '@/lib/text/describe-change';
import type { AuditEvent } from '@/model/audit';

import type { IconName } from '../ui/icon';
import { ItemRow } from '../ui/item-row';
import { Text } from '../ui/text';

const ACTION_SYMBOLS: Record<AuditEvent['action'], { icon: IconName; tone: Tone }> = {
  create: { icon: 'add', tone: 'success' },
  update: { icon: 'create-outline', tone: 'brand' },
  delete: { icon: 'trash-outline', tone: 'danger' },
  step_done: { icon: 'checkmark', tone: 'neutral' },
  step_undo: { icon: 'arrow-undo-outline', tone: 'warning' },
  remainder_kept: { icon: 'layers-outline', tone: 'success' },
  import: { icon: 'download-outline', tone: 'brand' },
};

export function EventRow({ event }: { event: AuditEvent }): ReactElement {
  const { summary, planId, changes, unit } = event.detail;
  return (
    <ItemRow
      {...ACTION_SYMBOLS[event.action]}
      title={summary}
      isPlain
      caption={formatDateTime(event.at)}
      onPress={planId ? () => router.navigate(`/plans/${planId}/review`) : undefined}
    >
      {changes?.map((change) => (
        <Text key={change.field} variant="label" numberOfLines={3}>
          {describeChange(change, unit)}
        </Text>
      ))}
    </ItemRow>
  );
}
