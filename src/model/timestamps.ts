/** Returns `record` with `changes` and an `updatedAt` later than its last, even where the clock was set back. */
export function updateRecord<Row extends { updatedAt: string }>(
  record: Row,
  changes: Partial<NoInfer<Row>>,
  now: string,
): Row {
  const updatedAt = now > record.updatedAt ? now : new Date(Date.parse(record.updatedAt) + 1).toISOString();
  return { ...record, ...changes, updatedAt };
}
