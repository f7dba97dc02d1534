import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PickedFile } from '@/device/device';
import { useCommand } from '@/hooks/use-command';
import { useProgress } from '@/hooks/use-sliced-task';
import { useStoreDispatch } from '@/hooks/use-store';
import { setBackupFile } from '@/store/backup-slice';
import { shareBackup } from '@/workflows/backup/export-backup';
import type { WorkflowContext } from '@/workflows/context';

import { RowGroup } from '../ui/card';
import { ItemRow } from '../ui/item-row';
import { ProgressBar } from '../ui/progress-bar';

export function useOpenBackupPreview(): (file: PickedFile) => void {
  const dispatch = useStoreDispatch();
  return (file) => {
    dispatch(setBackupFile(file));
    router.navigate('/data/preview');
  };
}

export function BackupActions(): ReactElement {
  const exportCommand = useCommand();
  const importCommand = useCommand();
  const openPreview = useOpenBackupPreview();
  const [progress, setProgress] = useProgress();

  function createBackup(workshop: WorkflowContext): Promise<void> {
    setProgress(0);
    return shareBackup(workshop, setProgress);
  }

  async function pickBackup({ device }: WorkflowContext): Promise<void> {
    const file = await device.pickFile();
    if (file) openPreview(file);
  }

  return (
    <RowGroup>
      <ItemRow
        icon="share-outline"
        title="Create backup"
        caption="One file with everything, to keep somewhere else"
        onPress={() => exportCommand.runTask(createBackup)}
      >
        {exportCommand.isRunning && <ProgressBar label="Backup progress" progress={progress} />}
      </ItemRow>
      <ItemRow
        icon="download-outline"
        title="Import backup"
        caption="You see a preview before anything changes"
        onPress={() => importCommand.runTask(pickBackup)}
      />
    </RowGroup>
  );
}
