import { useWindowDimensions } from 'react-native';

import { space } from '@/theme/tokens';

import { useColumn } from './column';

export const GRID_GAP = space.lg;

/** As many columns as fit, given the text size, and the width of each. */
export function useGrid(minCellWidth: number, mostColumns = 3): { columns: number; cellWidth: number } {
  const { width } = useColumn();
  const wanted = minCellWidth * Math.max(1, useWindowDimensions().fontScale);
  const columns = Math.max(1, Math.min(mostColumns, Math.floor((width + GRID_GAP) / (wanted + GRID_GAP))));
  return { columns, cellWidth: Math.floor((width - (columns - 1) * GRID_GAP) / columns) };
}
