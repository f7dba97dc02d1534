import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { buildLayoutDrawing } from '@/lib/drawing/layout-drawing';
import type { LayoutView } from '@/lib/plan/layout-view';

import { RegionLayer } from './drawing-layers';

/** No text is drawn; the font size only sets the height of a bar. */
const THUMBNAIL_FONT_SIZE = 3;

export function LayoutThumbnail({ view, scale }: { view: LayoutView; scale: number }): ReactElement {
  const drawing = buildLayoutDrawing(view, { scale, fontSize: THUMBNAIL_FONT_SIZE, hasLabels: false });
  const { x, y, width, height } = drawing.stockBox;
  return (
    <Svg width={width + 1} height={height + 1} viewBox={`${x - 0.5} ${y - 0.5} ${width + 1} ${height + 1}`}>
      <RegionLayer drawing={drawing} />
    </Svg>
  );
}
