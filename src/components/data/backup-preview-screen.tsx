import { type ReactElement, useState } from 'react';

import type { PickedFile } from '@/device/device';
import { showToast } from '@/hooks/toast';
import { useCommand, useWorkshop } from '@/hooks/use-command';
import { type Confirmation, useDialogs } from '@/hooks/use-dialogs';
import { useProgress, useSlicedTask } from '@/hooks/use-sliced-task';
import { BACKUP_REFUSALS } from '@/lib/text/labels';
import { type BackupPreview, mergeBackup, previewBackup, replaceWithBackup } from '@/workflows/backup/import-backup';

import { goToProjects } from '../nav/go-back';
import { Screen } from '../nav/screen';
import { Button, ButtonRow } from '../ui/button';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress-bar';
import { StatusView } from '../ui/status-view';
import { BackupDetails } from './backup-details';

const FIRST_REPLACE_CONFIRMATION: Confirmation = {
  title: 'Replace your records?',
  message: 'Everything on this device is swapped for what the file holds.',
  confirmLabel: 'Continue',
  isDestructive: true,
};
const LAST_REPLACE_CONFIRMATION: Confirmation = {
  title: 'Are you sure?',
  message: 'Your current records are first saved as a restore point, under Your data.',
  confirmLabel: 'Replace everything',
  isDestructive: true,
};

function PreviewContent({ preview }: { preview: BackupPreview }): ReactElement {
  if (preview.status === 'valid') return <BackupDetails summary={preview.backup} mergeEffects={preview.mergeEffects} />;
  const { title, advice } = BACKUP_REFUSALS[preview.status];
  return (
    <>
      <Notice tone="danger" title={title} message={`${advice} Nothing on this device was changed.`} />
      {preview.status === 'damaged' && preview.summary && (
        <BackupDetails summary={preview.summary} mergeEffects={null} />
      )}
    </>
  );
}

export function BackupPreviewScreen({ file }: { file: PickedFile }): ReactElement {
  const workshop = useWorkshop();
  const { runTask } = useCommand();
  const { requestConfirmation } = useDialogs();
  const [isImporting, setIsImporting] = useState(false);
  const [importProgress, onProgress] = useProgress();
  const task = useSlicedTask((observer) => previewBackup(workshop, file, observer));
  const backup = task.status === 'done' && task.result.status === 'valid' ? task.result.backup : null;

  async function applyBackup(command: typeof mergeBackup, successMessage: string): Promise<void> {
    if (!backup) return;
    onProgress(0);
    setIsImporting(true);
    await command(workshop, { backup, onProgress }).finally(() => setIsImporting(false));
    goToProjects();
    showToast(successMessage);
  }

  async function confirmReplace(): Promise<void> {
    if (!(await requestConfirmation(FIRST_REPLACE_CONFIRMATION))) return;
    if (!(await requestConfirmation(LAST_REPLACE_CONFIRMATION))) return;
    await applyBackup(replaceWithBackup, 'Backup restored');
  }

  function renderContent(): ReactElement {
    if (task.status === 'failed') return <Notice tone="danger" message={task.message} />;
    if (task.status === 'done' && !isImporting) return <PreviewContent preview={task.result} />;
    return (
      <StatusView
        icon="shield-checkmark-outline"
        title={isImporting ? 'Importing' : 'Checking the file'}
        message={isImporting ? 'A restore point is saved first.' : 'Every record is compared with the checksum.'}
      >
        <ProgressBar label="Progress" progress={task.status === 'running' ? task.progress : importProgress} />
      </StatusView>
    );
  }

  const isDisabled = !backup || isImporting;
  const footer = (
    <ButtonRow>
      <Button
        label="Replace"
        variant="secondary"
        isLarge
        isDisabled={isDisabled}
        onPress={() => runTask(confirmReplace)}
      />
      <Button
        label="Merge"
        isLarge
        isDisabled={isDisabled}
        onPress={() => runTask(() => applyBackup(mergeBackup, 'Backup merged'))}
      />
    </ButtonRow>
  );
  return (
    <Screen title="Backup preview" caption={file.name} footer={footer}>
      {renderContent()}
    </Screen>
  );
}
