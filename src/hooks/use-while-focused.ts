import { type SkipToken, skipToken } from '@reduxjs/toolkit/query';
import { useIsFocused } from 'expo-router';

/**
 * Pauses the query that takes the result while its screen is covered. The screen keeps its last data and reloads on
 * return, instead of after every write made on the screens above it.
 */
export function useWhileFocused<Argument>(argument: Argument): Argument | SkipToken {
  return useIsFocused() ? argument : skipToken;
}
