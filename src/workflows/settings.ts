import { UNIT_NAMES } from '@/lib/length/format-length';
import type { Unit } from '@/model/enums';
import { DEFAULT_SETTINGS, type Settings } from '@/model/settings';

import { type Reader, runCommand, runQuery, type Transaction, type WorkflowContext } from './context';

const SETTINGS_EVENT = { entityType: 'settings', entityId: DEFAULT_SETTINGS.id, action: 'update' } as const;

export async function readSettings(reader: Reader): Promise<Settings> {
  return (await reader.settings.find(DEFAULT_SETTINGS.id)) ?? DEFAULT_SETTINGS;
}

export async function updateSettings(transaction: Transaction, changes: Partial<Settings>): Promise<void> {
  await transaction.settings.save([{ ...(await readSettings(transaction)), ...changes }]);
}

export function loadSettings(context: WorkflowContext): Promise<Settings> {
  return runQuery(context, readSettings);
}

export function acceptSafetyNotice(context: WorkflowContext, unit: Unit): Promise<void> {
  return runCommand(context, async (transaction) => {
    if ((await readSettings(transaction)).safetyAccepted) return;
    await updateSettings(transaction, { unit, safetyAccepted: true });
    transaction.recordEvent({ ...SETTINGS_EVENT, summary: 'Accepted the safety notice' });
  });
}

export function setPreferredUnit(context: WorkflowContext, unit: Unit): Promise<void> {
  return runCommand(context, async (transaction) => {
    if ((await readSettings(transaction)).unit === unit) return;
    await updateSettings(transaction, { unit });
    transaction.recordEvent({ ...SETTINGS_EVENT, summary: `Set the unit to ${UNIT_NAMES[unit].toLowerCase()}` });
  });
}
