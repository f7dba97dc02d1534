import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Material } from '@/model/material';

/** Starts with the only material that there is, or else with the one that the route names. */
export function useMaterialChoice(materials: Material[]): [Material | undefined, (material: Material) => void] {
  const { materialId } = useLocalSearchParams<{ materialId?: string }>();
  return useState(materials.length === 1 ? materials[0] : materials.find(({ id }) => id === materialId));
}
