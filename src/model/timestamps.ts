/** Returns `now`, or the instant after `previous` where the clock was set back. */
export function getTimestampAfter(previous: string, now: string): string {
  return now > previous ? now : new Date(Date.parse(previous) + 1).toISOString();
}

export function updateRecord<Row extends { updatedAt: string }>(
  record: Row,
  changes: Partial<NoInfer<Row>>,
  now: string,
): Row {
  return { ...record, ...changes, updatedAt: getTimestampAfter(record.updatedAt, now) };
}
