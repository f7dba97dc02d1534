import { createContext, use } from 'react';

import { formatSizeWithConversion } from '@/lib/length/format-length';
import type { Unit } from '@/model/enums';
import type { Size } from '@/model/geometry';
import { DEFAULT_SETTINGS, type Settings } from '@/model/settings';

export const SettingsContext = createContext(DEFAULT_SETTINGS);

export function useSettings(): Settings {
  return use(SettingsContext);
}

/** Formats a record's size in its own unit, with the preferred unit beside it where that differs. */
export function useSizeFormatter(): (size: Size, unit: Unit) => string {
  const preferredUnit = useSettings().unit;
  return (size, unit) => formatSizeWithConversion(size, unit, preferredUnit);
}
