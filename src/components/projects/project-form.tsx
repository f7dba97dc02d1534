import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useNewId } from '@/hooks/use-device';
import { KIND_LABELS } from '@/lib/text/labels';
import type { StockKind } from '@/model/enums';
import { nameSchema, notesSchema } from '@/model/fields';
import type { Material } from '@/model/material';
import type { ProjectInput } from '@/model/project';
import type { WorkflowContext } from '@/workflows/context';
import type { ProjectDetail } from '@/workflows/projects/load-project';
import { saveProject } from '@/workflows/projects/save-project';

import { FormTextField } from '../forms/form-fields';
import { FormScreen, useFormClose } from '../forms/form-screen';
import { createTrimmedSchema } from '../forms/text-schemas';
import { RecordHistory } from '../history/record-history';
import { MaterialPicker } from '../materials/material-picker';
import { Card } from '../ui/card';
import { SegmentedControl } from '../ui/segmented-control';
import { Caption } from '../ui/text';

const formSchema = z.object({
  name: createTrimmedSchema(nameSchema),
  notes: createTrimmedSchema(notesSchema),
  materialId: z.string().min(1, 'Choose or add a material.'),
});

const KIND_EXAMPLES: Record<StockKind, string> = {
  sheet: 'Plywood, MDF or plate: parts have a length and a width.',
  linear: 'Timber, tube or bar: parts have only a length.',
};

/** A material is preselected only where there is no other to choose. */
function findOnlyMaterialId(materials: Material[], kind: StockKind): string {
  const candidates = materials.filter((material) => material.kind === kind);
  return candidates.length === 1 ? candidates[0].id : '';
}

export function ProjectForm({
  existing,
  materials,
}: {
  existing?: ProjectDetail;
  materials: Material[];
}): ReactElement {
  const newId = useNewId();
  const [kind, setKind] = useState(existing?.project.kind ?? materials[0]?.kind ?? 'sheet');
  const { name, notes, materialId } = existing?.project ?? {
    name: '',
    notes: '',
    materialId: findOnlyMaterialId(materials, kind),
  };
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name, notes, materialId } });
  const closeForm = useFormClose(form);
  const { field: materialField, fieldState: materialState } = useController({
    control: form.control,
    name: 'materialId',
  });
  const hasParts = existing !== undefined && existing.parts.length > 0;

  function changeKind(newKind: StockKind): void {
    setKind(newKind);
    form.setValue('materialId', findOnlyMaterialId(materials, newKind));
  }

  function changeMaterial(material: Material): void {
    setKind(material.kind);
    materialField.onChange(material.id);
  }

  async function saveAndClose(workshop: WorkflowContext, input: ProjectInput): Promise<void> {
    const savedId = await saveProject(workshop, { existingId: existing?.project.id ?? null, newId, input });
    if (existing) closeForm();
    if (savedId === newId) closeForm(() => router.replace(`/projects/${savedId}`));
  }

  return (
    <FormScreen
      form={form}
      title={existing ? 'Edit project' : 'New project'}
      saveLabel={existing ? 'Save project' : 'Create project'}
      onSave={saveAndClose}
    >
      <Card>
        <FormTextField name="name" label="Name" placeholder="e.g. Hall bookcase" />
      </Card>
      <Card>
        {!hasParts && <SegmentedControl label="Kind" options={KIND_LABELS} value={kind} onChange={changeKind} />}
        <Caption>
          {hasParts ? 'A project with parts can change to a material of the same kind and unit.' : KIND_EXAMPLES[kind]}
        </Caption>
        <MaterialPicker
          materialId={materialField.value}
          onChange={changeMaterial}
          constraint={hasParts ? { kind: existing.material.kind, unit: existing.material.unit } : { kind }}
          error={materialState.error?.message}
        />
      </Card>
      <Card>
        <FormTextField name="notes" label="Notes" placeholder="Optional" multiline />
      </Card>
      {existing && <RecordHistory entityId={existing.project.id} />}
    </FormScreen>
  );
}
