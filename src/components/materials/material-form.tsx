import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useCommand } from '@/hooks/use-command';
import { useNewId } from '@/hooks/use-device';
import { useDialogs } from '@/hooks/use-dialogs';
import { useSettings } from '@/hooks/use-settings';
import { UNIT_NAMES } from '@/lib/length/format-length';
import { KIND_LABELS } from '@/lib/text/labels';
import { formatList } from '@/lib/text/phrases';
import type { StockKind, Unit } from '@/model/enums';
import type { Material, MaterialInput } from '@/model/material';
import type { WorkflowContext } from '@/workflows/context';
import { deleteMaterial, type MaterialDetail, saveMaterial } from '@/workflows/materials';

import { FormTextField } from '../forms/form-fields';
import { FormScreen, useFormClose } from '../forms/form-screen';
import { LengthRow } from '../forms/length-row';
import { RecordHistory } from '../history/record-history';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Notice } from '../ui/notice';
import { SegmentedControl } from '../ui/segmented-control';
import { CuttingFields } from './cutting-fields';
import {
  getDefaultLengths,
  getNewMaterialValues,
  type MaterialPreset,
  type MaterialValues,
  resolveMaterialForm,
  toMaterialValues,
} from './material-form-values';

export function MaterialForm({
  existing,
  preset,
}: {
  existing?: MaterialDetail;
  preset?: MaterialPreset;
}): ReactElement {
  const ownNewId = useNewId();
  const preferredUnit = useSettings().unit;
  const { runTask } = useCommand();
  const { requestConfirmation } = useDialogs();
  const form = useForm({
    resolver: resolveMaterialForm,
    defaultValues: existing ? toMaterialValues(existing.material) : getNewMaterialValues(preset ?? {}, preferredUnit),
  });
  const closeForm = useFormClose(form);
  const [kind, unit] = useWatch({ control: form.control, name: ['kind', 'unit'] });

  const setValues = (changes: Partial<MaterialValues>): void =>
    form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });
  const changeKind = (newKind: StockKind): void =>
    setValues({ kind: newKind, hasGrain: false, keepSize: getDefaultLengths({ kind: newKind, unit }).keepSize });
  // The lengths start over: a kerf of 3 must not silently turn from millimetres into inches.
  const changeUnit = (newUnit: Unit): void =>
    setValues({ unit: newUnit, ...getDefaultLengths({ kind, unit: newUnit }) });

  async function confirmStalePlans({ kerf, edgeTrim }: MaterialInput): Promise<boolean> {
    if (!existing?.plannedProjectNames.length) return true;
    if (kerf === existing.material.kerf && edgeTrim === existing.material.edgeTrim) return true;
    return requestConfirmation({
      title: 'Plans will go out of date',
      message: `With another kerf or trim, the plans for ${formatList(existing.plannedProjectNames)} must be generated again.`,
      confirmLabel: 'Save anyway',
    });
  }

  async function saveAndClose(workshop: WorkflowContext, input: MaterialInput): Promise<void> {
    if (!(await confirmStalePlans(input))) return;
    await saveMaterial(workshop, {
      existingId: existing?.material.id ?? null,
      newId: preset?.newId ?? ownNewId,
      input,
    });
    closeForm();
  }

  function confirmDelete({ id, name }: Material): void {
    runTask(async (workshop) => {
      const confirmation = {
        title: `Delete ${name}?`,
        message: 'No stock or project uses it.',
        confirmLabel: 'Delete',
        isDestructive: true,
      };
      if (!(await requestConfirmation(confirmation))) return;
      await deleteMaterial(workshop, id);
      closeForm();
    });
  }

  return (
    <FormScreen
      form={form}
      title={existing ? 'Edit material' : 'New material'}
      saveLabel="Save material"
      onSave={saveAndClose}
    >
      <Card>
        <FormTextField
          name="name"
          label="Name"
          placeholder={kind === 'sheet' ? 'e.g. Birch ply' : 'e.g. Steel tube 40 × 40'}
          next="thickness"
        />
        {existing?.isInUse ? (
          <Notice
            icon="lock-closed-outline"
            message={`${KIND_LABELS[kind]}, in ${UNIT_NAMES[unit].toLowerCase()}. While stock or a project uses this material, it keeps its kind and unit and can’t be deleted.`}
          />
        ) : (
          <>
            <SegmentedControl label="Kind" options={KIND_LABELS} value={kind} onChange={changeKind} />
            <SegmentedControl label="Unit" options={UNIT_NAMES} value={unit} onChange={changeUnit} />
          </>
        )}
        <LengthRow unit={unit} fields={[{ name: 'thickness', label: 'Thickness', purpose: 'other' }]} />
      </Card>
      <CuttingFields kind={kind} unit={unit} />
      {existing && <RecordHistory entityId={existing.material.id} />}
      {existing && !existing.isInUse && (
        <Button
          label="Delete material"
          icon="trash-outline"
          variant="dangerLink"
          onPress={() => confirmDelete(existing.material)}
        />
      )}
    </FormScreen>
  );
}
