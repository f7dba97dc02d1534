import type { ReactElement } from 'react';

import type { PickedFile } from '@/device/device';
import { useTaskRunner } from '@/hooks/use-command';
import { useDevice } from '@/hooks/use-device';
import { useDialogs } from '@/hooks/use-dialogs';
import { useSlicedTask } from '@/hooks/use-sliced-task';
import { UserFacingError } from '@/model/errors';
import { listRestorePoints } from '@/workflows/backup/restore-points';
import { recoverWorkshop } from '@/workflows/open-workshop';

import { Screen } from '../nav/screen';
import { RowGroup } from '../ui/card';
import { ItemRow } from '../ui/item-row';
import { Notice } from '../ui/notice';
import { Skeleton } from '../ui/query-fallback';
import { StatusView } from '../ui/status-view';
import { RestorePointList } from './restore-point-list';

/** Shown in place of the app where the database will not open. It uses neither the store nor the router. */
export function RecoveryScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const device = useDevice();
  const { runTask, isRunning } = useTaskRunner(device);
  const { requestConfirmation } = useDialogs();
  const listing = useSlicedTask(() => listRestorePoints({ device }));
  const cause =
    error instanceof UserFacingError ? error.message : 'The file may be damaged, or the device may be out of storage.';

  async function confirmRecovery(file: PickedFile | null): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: file ? 'Continue from this backup?' : 'Start with no records?',
      message: 'The file that won’t open stays on this device, but Sawrack stops using it.',
      confirmLabel: file ? 'Restore' : 'Start empty',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await recoverWorkshop(device, file);
    onRetry();
  }

  async function recoverFromPickedFile(): Promise<void> {
    const file = await device.pickFile();
    if (file) await confirmRecovery(file);
  }

  if (isRunning)
    return (
      <Screen title="Recovery" placement="alone">
        <Skeleton />
      </Screen>
    );
  return (
    <Screen title="Recovery" placement="alone">
      <StatusView
        icon="medkit-outline"
        tone="danger"
        title="Your records won’t open"
        message={`${cause} Sawrack has deleted nothing.`}
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
      {listing.status === 'failed' && <Notice tone="danger" message={listing.message} />}
      {listing.status === 'done' && (
        <RestorePointList restorePoints={listing.result} onRestore={(file) => runTask(() => confirmRecovery(file))} />
      )}
      <RowGroup>
        <ItemRow
          icon="download-outline"
          title="Restore from a backup file"
          onPress={() => runTask(recoverFromPickedFile)}
        />
        <ItemRow
          icon="document-outline"
          tone="neutral"
          title="Start with no records"
          onPress={() => runTask(() => confirmRecovery(null))}
        />
      </RowGroup>
    </Screen>
  );
}
