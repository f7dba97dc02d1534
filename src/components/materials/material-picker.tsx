import { router } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '@/hooks/use-device';
import { type MenuOption, useDialogs } from '@/hooks/use-dialogs';
import type { Material, SizeSystem } from '@/model/material';
import { useMaterialsQuery } from '@/store/api';

import { PickerField } from '../ui/text-field';
import { describeMaterial, KIND_ICONS } from './describe-material';

interface MaterialPickerProps {
  label?: string;
  materialId: string | null;
  onChange: (material: Material) => void;
  /** Limits the list, and presets a new material. */
  constraint?: Partial<SizeSystem>;
  suggestedName?: string;
  extraOption?: MenuOption;
  placeholder?: string;
  error?: string;
}

/** Picks a material, or adds one on a screen above the current form, which keeps what was typed. */
export function MaterialPicker(props: MaterialPickerProps): ReactElement {
  const {
    label = 'Material',
    materialId,
    onChange,
    constraint,
    suggestedName,
    extraOption,
    placeholder,
    error,
  } = props;
  const { createId } = useDevice();
  const { showMenu } = useDialogs();
  const materials = useMaterialsQuery().data ?? [];
  const choices = materials.filter(
    ({ kind, unit }) => kind === (constraint?.kind ?? kind) && unit === (constraint?.unit ?? unit),
  );

  // The ID is made here, so that the material is selected as soon as the form above has saved it.
  const [pendingId, setPendingId] = useState<string | null>(null);
  const addedMaterial = materials.find(({ id }) => id === pendingId);
  const selectAddedMaterial = useEffectEvent(() => {
    if (addedMaterial) onChange(addedMaterial);
  });
  useEffect(() => selectAddedMaterial(), [addedMaterial?.id]);

  function addMaterial(): void {
    const newId = createId();
    setPendingId(newId);
    router.navigate({ pathname: '/materials/new', params: { newId, name: suggestedName ?? '', ...constraint } });
  }

  function showChoices(): void {
    showMenu(label, [
      ...choices.map((material) => ({
        label: material.name,
        caption: describeMaterial(material),
        icon: KIND_ICONS[material.kind],
        isSelected: material.id === materialId,
        onSelect: () => onChange(material),
      })),
      { label: 'New material', icon: 'add', onSelect: addMaterial },
      extraOption ?? false,
    ]);
  }

  const hasChoices = choices.length > 0;
  return (
    <PickerField
      label={label}
      value={materials.find(({ id }) => id === materialId)?.name}
      placeholder={placeholder ?? (hasChoices ? 'Choose a material' : 'Add a material')}
      error={error}
      onPress={hasChoices ? showChoices : addMaterial}
    />
  );
}
