import type { ReactElement } from 'react';

import { showErrorToast, showToast } from '@/hooks/toast';
import { useCommand } from '@/hooks/use-command';
import { useNewId } from '@/hooks/use-device';
import type { PartInput } from '@/model/project';
import type { WorkflowContext } from '@/workflows/context';
import { addPart, removePart, updatePart } from '@/workflows/projects/edit-parts';
import type { PartDetail } from '@/workflows/projects/load-project';

import { FormScreen, useFormClose } from '../forms/form-screen';
import { RecordHistory } from '../history/record-history';
import { Card, RowGroup } from '../ui/card';
import { ItemRow } from '../ui/item-row';
import { PartFields, toPartValues, usePartForm } from './part-fields';

export function PartForm({ detail }: { detail: PartDetail }): ReactElement {
  const { part, index, project, material } = detail;
  const newId = useNewId();
  const { runTask } = useCommand();
  const form = usePartForm(material, toPartValues(part, material));
  const closeForm = useFormClose(form);
  const fillLabel = (input: PartInput): PartInput => ({ ...input, label: input.label || part.label });

  async function saveAndClose(workshop: WorkflowContext, input: PartInput): Promise<void> {
    await updatePart(workshop, { partId: part.id, changes: fillLabel(input) });
    closeForm();
  }

  function saveAsCopy(input: PartInput): void {
    runTask(async (workshop) => {
      await addPart(workshop, { newId, projectId: project.id, input: fillLabel(input), index: index + 1 });
      closeForm();
    });
  }

  async function removeWithUndo(workshop: WorkflowContext): Promise<void> {
    await removePart(workshop, part.id);
    closeForm();
    showToast(`Deleted ${part.label}`, {
      onUndo: () => addPart(workshop, { newId, projectId: project.id, input: part, index }).catch(showErrorToast),
    });
  }

  return (
    <FormScreen form={form} title="Edit part" caption={project.name} saveLabel="Save part" onSave={saveAndClose}>
      <Card>
        <PartFields material={material} />
      </Card>
      <RowGroup>
        <ItemRow
          icon="copy-outline"
          title="Duplicate"
          caption="Adds a new part with the values above"
          trailing={null}
          onPress={form.handleSubmit(saveAsCopy)}
        />
        <ItemRow
          icon="trash-outline"
          tone="danger"
          title="Delete part"
          trailing={null}
          onPress={() => runTask(removeWithUndo)}
        />
      </RowGroup>
      <RecordHistory entityId={part.id} />
    </FormScreen>
  );
}
