import { type ReactElement, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { useCommand } from '@/hooks/use-command';
import { useDevice } from '@/hooks/use-device';
import { useSettings } from '@/hooks/use-settings';
import { useUnsavedGuard } from '@/hooks/use-unsaved-guard';
import { formatSize } from '@/lib/length/format-length';
import { formatList } from '@/lib/text/phrases';
import type { Material } from '@/model/material';
import type { StockInput, StockItem } from '@/model/stock';
import { addStock } from '@/workflows/stock/add-stock';

import { focusField } from '../forms/field-focus';
import { MaterialPicker } from '../materials/material-picker';
import { goBack } from '../nav/go-back';
import { Screen } from '../nav/screen';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Notice } from '../ui/notice';
import { SegmentedControl } from '../ui/segmented-control';
import { createStockResolver, StockFields, type StockValues } from './stock-fields';
import { useMaterialChoice } from './use-material-choice';

const ORIGIN_LABELS = { new: 'New stock', offcut: 'Offcuts' };
const EMPTY_SIZE = { length: '', width: '', quantity: '' };

/** New stock closes the screen once saved. Offcuts keep it open, so that a pile of scraps is entered in one go. */
export function AddStockScreen({
  materials,
  initialOrigin,
}: {
  materials: Material[];
  initialOrigin: StockInput['origin'];
}): ReactElement {
  const { createId } = useDevice();
  const { lastLocation } = useSettings();
  const { runTask } = useCommand();
  const [newId, setNewId] = useState(createId);
  const [material, setMaterial] = useMaterialChoice(materials);
  const [origin, setOrigin] = useState(initialOrigin);
  const [addedOffcuts, setAddedOffcuts] = useState<StockItem[]>([]);
  const getDefaultLocation = (type: StockInput['origin']): string => (type === 'offcut' ? lastLocation : '');
  const form = useForm<StockValues, unknown, StockInput>({
    resolver: material && createStockResolver(material, origin),
    defaultValues: {
      ...EMPTY_SIZE,
      hasGrain: material?.hasGrain ?? false,
      location: getDefaultLocation(initialOrigin),
    },
  });
  const markSaved = useUnsavedGuard(
    useWatch({ control: form.control, compute: ({ length, width }) => `${length}${width}` !== '' }),
  );
  const isOffcut = origin === 'offcut';

  function changeMaterial(newMaterial: Material): void {
    setMaterial(newMaterial);
    setAddedOffcuts([]);
    form.setValue('hasGrain', newMaterial.hasGrain);
  }

  function changeOrigin(newOrigin: StockInput['origin']): void {
    if (form.getValues('location') === getDefaultLocation(origin))
      form.setValue('location', getDefaultLocation(newOrigin));
    setOrigin(newOrigin);
  }

  const submitForm = form.handleSubmit((input) =>
    runTask(async (workshop) => {
      if (!material) return;
      const pieces = await addStock(workshop, { newId, materialId: material.id, batches: [input] });
      if (isOffcut) {
        setAddedOffcuts(pieces);
        setNewId(createId());
        form.reset({ ...form.getValues(), ...EMPTY_SIZE });
        focusField(form.control, 'length');
      } else {
        markSaved();
        goBack();
      }
    }),
  );

  return (
    <FormProvider {...form}>
      <Screen
        title="Add stock"
        hasFields
        headerAction={addedOffcuts.length > 0 ? { label: 'Finish', onPress: goBack } : undefined}
        footer={
          <Button
            label={isOffcut ? 'Add offcut' : 'Add to inventory'}
            isLarge
            isDisabled={!material}
            onPress={submitForm}
          />
        }
      >
        <Card>
          <MaterialPicker materialId={material?.id ?? null} onChange={changeMaterial} />
          <SegmentedControl label="Type of stock" options={ORIGIN_LABELS} value={origin} onChange={changeOrigin} />
        </Card>
        {material && addedOffcuts.length > 0 && (
          <Notice
            tone="success"
            title={`Pencil ${formatList(addedOffcuts.map(({ code }) => code ?? ''))} on ${addedOffcuts.length > 1 ? 'them' : 'it'}`}
            message={`${formatSize(addedOffcuts[0], material.unit)} is in the rack. Enter the next one, or finish.`}
          />
        )}
        {material && (
          <StockFields material={material} origin={origin} hasQuantity afterSize={isOffcut ? submitForm : undefined} />
        )}
      </Screen>
    </FormProvider>
  );
}
