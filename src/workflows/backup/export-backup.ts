import type { Device } from '@/device/device';
import { BACKUP_MIME_TYPE } from '@/lib/backup/backup-format';
import { formatFileTimestamp } from '@/lib/text/dates';

import { runCommand, runQuery, type WorkflowContext } from '../context';
import { updateSettings } from '../settings';
import { ignoreProgress, type ProgressListener } from './progress';
import type { RestorePoint } from './restore-points';
import { serializeWorkshop } from './serialize-workshop';

function shareBackupText(device: Device, createdAt: string, text: string): Promise<void> {
  return device.shareSheet.shareText(`Sawrack backup ${formatFileTimestamp(createdAt)}.json`, BACKUP_MIME_TYPE, text);
}

export async function shareBackup(
  context: WorkflowContext,
  onProgress: ProgressListener = ignoreProgress,
): Promise<void> {
  const lastExportAt = context.device.getTimestamp();
  const text = await runQuery(context, (reader) => serializeWorkshop(reader, onProgress));
  await shareBackupText(context.device, lastExportAt, text);
  await runCommand(context, (transaction) => updateSettings(transaction, { lastExportAt }));
}

export async function shareRestorePoint({ device }: { device: Device }, restorePoint: RestorePoint): Promise<void> {
  await shareBackupText(device, restorePoint.createdAt, await device.files.readText(restorePoint.uri));
}
