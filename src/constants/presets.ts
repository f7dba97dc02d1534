import { SIXTEENTHS_PER_INCH } from '@/lib/length/written-unit';
import type { StockKind, Unit } from '@/model/enums';
import type { Size } from '@/model/geometry';

function createSizes(multiplier: number, ...sides: number[][]): Size[] {
  return sides.map(([length, width]) => ({ length: length * multiplier, width: width ? width * multiplier : null }));
}

/** Sizes that shops sell, the most common first. */
export const SHOP_SIZES: Record<Unit, Record<StockKind, Size[]>> = {
  mm: {
    sheet: createSizes(1, [2440, 1220], [2500, 1250], [2800, 2070], [2400, 1200], [1525, 1525], [1220, 610]),
    linear: createSizes(1, [2400], [3000], [6000], [3600], [4800], [2000]),
  },
  sixteenth_in: {
    sheet: createSizes(SIXTEENTHS_PER_INCH, [96, 48], [97, 49], [60, 60], [120, 48], [48, 48], [48, 24]),
    linear: createSizes(SIXTEENTHS_PER_INCH, [96], [120], [144], [192], [240], [72]),
  },
};

export const DEFAULT_KERF: Record<Unit, number> = { mm: 3, sixteenth_in: 2 };

/** Rounded up to whole units. */
export const BLADE_KERFS: Record<Unit, { name: string; kerf: number }[]> = {
  mm: [
    { name: 'Band saw', kerf: 2 },
    { name: 'Track saw', kerf: 3 },
    { name: 'Table saw', kerf: 4 },
    { name: 'Router bit', kerf: 6 },
  ],
  sixteenth_in: [
    { name: 'Band saw', kerf: 1 },
    { name: 'Table saw', kerf: 2 },
    { name: 'Panel saw', kerf: 3 },
    { name: 'Router bit', kerf: 4 },
  ],
};
