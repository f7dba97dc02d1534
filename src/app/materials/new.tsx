import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MaterialForm } from '@/components/materials/material-form';
import { materialPresetSchema } from '@/components/materials/material-form-values';

export default function NewMaterialRoute(): ReactElement {
  return <MaterialForm preset={materialPresetSchema.parse(useLocalSearchParams())} />;
}
