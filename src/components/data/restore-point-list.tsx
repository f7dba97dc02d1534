import type { ReactElement } from 'react';

import { useTaskRunner } from '@/hooks/use-command';
import { useDevice } from '@/hooks/use-device';
import { useDialogs } from '@/hooks/use-dialogs';
import { formatDateTime } from '@/lib/text/dates';
import { formatByteCount, joinDetails } from '@/lib/text/phrases';
import { shareRestorePoint } from '@/workflows/backup/export-backup';
import { MAX_RESTORE_POINT_COUNT, type RestorePoint, type RestorePointReason } from '@/workflows/backup/restore-points';

import { RowGroup } from '../ui/card';
import { ItemRow } from '../ui/item-row';
import { Section } from '../ui/section';

const REASON_LABELS: Record<RestorePointReason, string> = {
  merge: 'Before a merge',
  replace: 'Before a replace',
  migration: 'Before an app update',
};

export function RestorePointList({
  restorePoints,
  onRestore,
}: {
  restorePoints: RestorePoint[];
  onRestore: (restorePoint: RestorePoint) => void;
}): ReactElement {
  const { runTask } = useTaskRunner(useDevice());
  const { showMenu } = useDialogs();

  function showOptions(restorePoint: RestorePoint): void {
    showMenu(formatDateTime(restorePoint.createdAt), [
      { label: 'Restore', icon: 'refresh', onSelect: () => onRestore(restorePoint) },
      {
        label: 'Export',
        icon: 'share-outline',
        onSelect: () => runTask((device) => shareRestorePoint({ device }, restorePoint)),
      },
    ]);
  }

  return (
    <Section
      title="Restore points"
      caption={`Automatic backups on this device. The latest ${MAX_RESTORE_POINT_COUNT} are kept.`}
    >
      <RowGroup>
        {restorePoints.length === 0 && (
          <ItemRow
            icon="time-outline"
            tone="neutral"
            title="None yet"
            caption="One is made before each merge or replace."
          />
        )}
        {restorePoints.map((restorePoint) => (
          <ItemRow
            key={restorePoint.name}
            icon="time-outline"
            title={REASON_LABELS[restorePoint.reason]}
            caption={joinDetails(formatDateTime(restorePoint.createdAt), formatByteCount(restorePoint.byteCount))}
            onPress={() => showOptions(restorePoint)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
