import { useWindowDimensions } from 'react-native';

import { COLUMN_MAX_WIDTH, SPACING } from '@/constants/theme';

const CARD_BORDER_ALLOWANCE = 2;

/** The width inside a card. It is computed, not measured, so that a drawing appears in the first frame. */
export function useCardWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, COLUMN_MAX_WIDTH) - 4 * SPACING.lg - CARD_BORDER_ALLOWANCE;
}
