import type { Device, PickedFile } from '@/device/device';
import { UserFacingError } from '@/model/errors';

import type { Reader } from '../context';
import type { ProgressListener } from './progress';
import { serializeWorkshop } from './serialize-workshop';

export const MAX_RESTORE_POINT_COUNT = 5;
const FILE_NAME_PATTERN = /^(\d+)-(merge|replace|migration)-(\d+)\.json$/;

export type RestorePointReason = 'merge' | 'replace' | 'migration';

export interface RestorePoint extends PickedFile {
  /** Orders restore points even where the clock was set back. */
  sequence: number;
  reason: RestorePointReason;
  createdAt: string;
}

/** Newest first. Needs no database, so that it works when the database does not. */
export async function listRestorePoints({ device }: { device: Device }): Promise<RestorePoint[]> {
  const restorePoints: RestorePoint[] = [];
  for (const file of await device.files.listFiles('restore-points')) {
    const match = FILE_NAME_PATTERN.exec(file.name);
    if (!match) continue;
    restorePoints.push({
      ...file,
      uri: await device.files.getUri('restore-points', file.name),
      sequence: Number(match[1]),
      reason: match[2] as RestorePointReason,
      createdAt: new Date(Number(match[3])).toISOString(),
    });
  }
  return restorePoints.sort((first, second) => second.sequence - first.sequence);
}

/** Resolves only once the file has been written and read back unchanged. */
export async function createRestorePoint(
  reader: Reader,
  reason: RestorePointReason,
  onProgress: ProgressListener,
): Promise<void> {
  const { files, getTimestamp } = reader.device;
  const earlierPoints = await listRestorePoints(reader);
  const name = `${(earlierPoints[0]?.sequence ?? 0) + 1}-${reason}-${Date.parse(getTimestamp())}.json`;
  const text = await serializeWorkshop(reader, onProgress);
  await files.writeText('restore-points', name, text);

  if ((await files.readText(await files.getUri('restore-points', name))) !== text) {
    await files.deleteFile('restore-points', name);
    throw new UserFacingError('The safety backup could not be read back, so nothing was changed.');
  }
  for (const outdated of earlierPoints.slice(MAX_RESTORE_POINT_COUNT - 1))
    await files.deleteFile('restore-points', outdated.name);
}
