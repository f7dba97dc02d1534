import type { ReactElement } from 'react';

import { useCommand } from '@/hooks/use-command';
import { type Confirmation, useDialogs } from '@/hooks/use-dialogs';
import { useStoreDispatch } from '@/hooks/use-store';
import { formatDateTime } from '@/lib/text/dates';
import { COLLECTION_LABELS } from '@/lib/text/labels';
import { formatByteCount, formatCount, formatInteger } from '@/lib/text/phrases';
import { useRestorePointsQuery, useStoredDataQuery } from '@/store/api';
import { clearFeedbackDraft } from '@/store/feedback-slice';
import type { WorkflowContext } from '@/workflows/context';
import { eraseEverything, type StoredDataSummary } from '@/workflows/stored-data';

import { goToProjects } from '../nav/go-back';
import { Screen } from '../nav/screen';
import { Button } from '../ui/button';
import { RowGroup } from '../ui/card';
import { FactRow } from '../ui/fact-row';
import { ItemRow } from '../ui/item-row';
import { Notice } from '../ui/notice';
import { QueryFallback } from '../ui/query-fallback';
import { Section } from '../ui/section';
import { BackupActions, useOpenBackupPreview } from './backup-actions';
import { RestorePointList } from './restore-point-list';

const FIRST_ERASE_CONFIRMATION: Confirmation = {
  title: 'Erase everything?',
  message: 'All projects, stock, plans, history and restore points are removed from this device.',
  confirmLabel: 'Continue',
  isDestructive: true,
};
const LAST_ERASE_CONFIRMATION: Confirmation = {
  title: 'This can’t be undone',
  message: 'Only a backup that you have exported can bring your records back.',
  confirmLabel: 'Erase for good',
  isDestructive: true,
};

function ExportStatus({ lastExportAt, changeCountSinceExport }: StoredDataSummary): ReactElement {
  const changes = formatCount(changeCountSinceExport, 'change');
  if (!lastExportAt)
    return (
      <Notice tone="warning" title="No backup exported yet" message={`${changes} would be lost with this device.`} />
    );
  return (
    <Notice
      title={`Last exported ${formatDateTime(lastExportAt)}`}
      message={`${changes} since then. Sawrack can’t see whether you saved the file, so check that you have it.`}
    />
  );
}

export function YourDataScreen(): ReactElement {
  const query = useStoredDataQuery();
  const restorePointsQuery = useRestorePointsQuery(undefined, { refetchOnMountOrArgChange: true });
  const dispatch = useStoreDispatch();
  const openPreview = useOpenBackupPreview();
  const { runTask } = useCommand();
  const { requestConfirmation } = useDialogs();
  const summary = query.data;

  async function confirmErase(workshop: WorkflowContext): Promise<void> {
    if (!(await requestConfirmation(FIRST_ERASE_CONFIRMATION))) return;
    if (!(await requestConfirmation(LAST_ERASE_CONFIRMATION))) return;
    goToProjects();
    dispatch(clearFeedbackDraft());
    await eraseEverything(workshop);
  }

  if (!summary)
    return (
      <Screen title="Your data">
        <QueryFallback query={query} />
      </Screen>
    );
  return (
    <Screen title="Your data" caption="It lives on this device and nowhere else">
      <ExportStatus {...summary} />
      <BackupActions />
      {restorePointsQuery.data ? (
        <RestorePointList restorePoints={restorePointsQuery.data} onRestore={openPreview} />
      ) : (
        <QueryFallback query={restorePointsQuery} />
      )}
      <Section
        title="What can ever leave"
        caption="There is no account, no tracking, and no copy in iCloud or Google Drive."
      >
        <RowGroup>
          <ItemRow
            icon="share-outline"
            tone="neutral"
            title="Files that you export"
            caption="Backups, PDFs and CSVs go only where you send them."
          />
          <ItemRow
            icon="chatbubble-ellipses-outline"
            tone="neutral"
            title="Feedback that you send"
            caption="Your message, with the e-mail address, diagnostics and screenshots that you choose."
          />
        </RowGroup>
      </Section>
      <Section title="What is stored">
        <RowGroup>
          {COLLECTION_LABELS.map(([name, label]) => (
            <FactRow key={name} label={label} value={formatInteger(summary.counts[name])} />
          ))}
          <FactRow label="Space used" value={formatByteCount(summary.byteCount)} isTotal />
        </RowGroup>
      </Section>
      <Button
        label="Erase everything"
        icon="trash-outline"
        variant="dangerLink"
        onPress={() => runTask(confirmErase)}
      />
    </Screen>
  );
}
