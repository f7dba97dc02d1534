import type { Repository, Table, Tables } from '@/db/repository';
import type { Device } from '@/device/device';
import type { AuditEvent } from '@/model/audit';
import { UserFacingError } from '@/model/errors';

export interface WorkflowContext {
  repository: Repository;
  device: Device;
}

type EventInput = Pick<AuditEvent, 'entityType' | 'entityId' | 'action'> & AuditEvent['detail'];

export type Reader = Tables & { device: Device };

export type Transaction = Reader & {
  now: string;
  recordEvent(event: EventInput): void;
};

export function runQuery<Result>(
  { repository, device }: WorkflowContext,
  work: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  return repository.read((tables) => work({ ...tables, device }));
}

/** Runs one action of the maker's. Its audit events commit with its changes, or neither does. */
export function runCommand<Result>(
  { repository, device }: WorkflowContext,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return repository.write(async (tables) => {
    const now = device.getTimestamp();
    const events: AuditEvent[] = [];
    function recordEvent({ entityType, entityId, action, ...detail }: EventInput): void {
      events.push({ id: device.createId(), at: now, entityType, entityId, action, detail });
    }
    const result = await work({ ...tables, device, now, recordEvent });
    await tables.audit.save(events);
    return result;
  });
}

/** `noun` names the record to the maker, such as "project". */
export async function requireRecord<Row>(table: Table<Row>, id: string, noun: string): Promise<Row> {
  const row = await table.find(id);
  if (!row) throw new UserFacingError(`That ${noun} no longer exists.`);
  return row;
}
