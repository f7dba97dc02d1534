import type { Unit } from './enums';

export interface Settings {
  id: 'settings';
  /** The default for new materials. Stored sizes never follow it. */
  unit: Unit;
  safetyAccepted: boolean;
  schemaVersion: number;
  /** Where the last offcut was stored. */
  lastLocation: string;
  lastExportAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  unit: 'mm',
  safetyAccepted: false,
  schemaVersion: 1,
  lastLocation: '',
  lastExportAt: null,
};

export const SAFETY_NOTICE =
  'Sawrack plans cuts. It does not replace tool instructions, protective equipment or professional judgment. ' +
  'Check every measurement before you cut.';
