import { getExportFileName } from '@/lib/export/export-file-name';
import { buildPlanCsv } from '@/lib/export/plan-csv';
import { buildPlanPdf } from '@/lib/export/plan-pdf';

import { requireRecord, runQuery, type WorkflowContext } from '../context';
import { loadPlanRecords } from './plan-records';

export async function sharePlan(
  context: WorkflowContext,
  { planId, format }: { planId: string; format: 'pdf' | 'csv' },
): Promise<void> {
  const { shareSheet } = context.device;
  const records = await runQuery(context, async (reader) =>
    loadPlanRecords(reader, await requireRecord(reader.plans, planId, 'plan')),
  );
  const fileName = getExportFileName(records.plan.snapshot.projectName, format);
  if (format === 'pdf') await shareSheet.sharePdf(fileName, buildPlanPdf(records));
  else await shareSheet.shareText(fileName, 'text/csv', buildPlanCsv(records));
}
