import type { ReactElement } from 'react';

import type { BackupSummary } from '@/lib/backup/backup-format';
import { formatDateTime } from '@/lib/text/dates';
import { COLLECTION_LABELS } from '@/lib/text/labels';
import { formatCount, formatInteger, formatList } from '@/lib/text/phrases';
import type { MergeCounts, MergeEffects } from '@/workflows/backup/plan-merge';

import { RowGroup } from '../ui/card';
import { FactRow } from '../ui/fact-row';
import { ItemRow } from '../ui/item-row';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

function describeMergeCounts({ added, updated, kept }: MergeCounts): string {
  return `Merge adds ${formatInteger(added)}, updates ${formatInteger(updated)}, keeps ${formatInteger(kept)}`;
}

function MergeWarnings({ restoredProjectNames, unplannedProjectNames, flaggedPieceCount }: MergeEffects): ReactElement {
  return (
    <>
      {restoredProjectNames.length > 0 && (
        <Notice message={`Merge brings back what you deleted here: ${restoredProjectNames.join(', ')}.`} />
      )}
      {unplannedProjectNames.length > 0 && (
        <Notice tone="warning" message={`After a merge, ${formatList(unplannedProjectNames)} will need a new plan.`} />
      )}
      {flaggedPieceCount > 0 && (
        <Notice
          tone="warning"
          message={`The file and this device disagree about some cut stock. Merge flags ${formatCount(flaggedPieceCount, 'piece')} in Inventory for you to check.`}
        />
      )}
    </>
  );
}

/** `mergeEffects` is null for a file that failed its checksum. */
export function BackupDetails({
  summary,
  mergeEffects,
}: {
  summary: BackupSummary;
  mergeEffects: MergeEffects | null;
}): ReactElement {
  return (
    <>
      <RowGroup>
        <FactRow label="Made" value={formatDateTime(summary.createdAt)} />
        <FactRow label="App version" value={summary.appVersion} />
        <FactRow label="Checksum" value={mergeEffects ? 'Verified' : 'Failed'} />
      </RowGroup>
      {mergeEffects && <MergeWarnings {...mergeEffects} />}
      <Section
        title="In the file"
        caption={mergeEffects ? 'Merge joins it with your records. Replace swaps yours for it.' : undefined}
      >
        <RowGroup>
          {COLLECTION_LABELS.map(([name, label]) => (
            <ItemRow
              key={name}
              title={label}
              caption={mergeEffects ? describeMergeCounts(mergeEffects.counts[name]) : undefined}
              trailing={<Text variant="strong">{formatInteger(summary.counts[name])}</Text>}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
