import type Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, use } from 'react';

import { requireValue } from '@/model/errors';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuOption {
  label: string;
  caption?: string;
  icon?: keyof typeof Ionicons.glyphMap;
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect: () => void;
}

export interface Dialogs {
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Opens a bottom sheet. Options that are `false` are left out. */
  showMenu: (title: string, options: (MenuOption | false)[]) => void;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return requireValue(use(DialogsContext), 'DialogsContext provider');
}
