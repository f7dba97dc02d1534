import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useCardWidth } from '@/hooks/use-card-width';
import {
  buildLayoutDrawing,
  computeSharedScale,
  describeLayout,
  type LayoutDrawing,
} from '@/lib/drawing/layout-drawing';
import type { LayoutView } from '@/lib/plan/layout-view';
import type { Size } from '@/model/geometry';

import { LabelLayer, RegionLayer } from './drawing-layers';

export const DIAGRAM_FONT_SIZE = 10;
const MAX_HEIGHT_TO_WIDTH_RATIO = 0.75;

/** The one scale at which every piece of `stock` fits a card. */
export function useDiagramScale(stock: Size[]): number {
  const width = useCardWidth();
  return computeSharedScale(stock, { width, height: width * MAX_HEIGHT_TO_WIDTH_RATIO }, DIAGRAM_FONT_SIZE);
}

interface LayoutDiagramProps {
  view: LayoutView;
  /** False where the overlay brings labels of its own. */
  hasLabels?: boolean;
  /** Draws on top of the layout. */
  renderOverlay: (drawing: LayoutDrawing) => ReactNode;
}

/** One layout, as large as its card allows. */
export function LayoutDiagram({ view, hasLabels = true, renderOverlay }: LayoutDiagramProps): ReactElement {
  const scale = useDiagramScale([view.stock]);
  // Memoised by hand: the compiler must assume that `renderOverlay` changes the drawing.
  const drawing = useMemo(
    () => buildLayoutDrawing(view, { scale, fontSize: DIAGRAM_FONT_SIZE, hasLabels }),
    [view, scale, hasLabels],
  );
  return (
    <View accessible role="img" aria-label={describeLayout(view)} style={styles.frame}>
      <Svg width={drawing.width} height={drawing.height}>
        <RegionLayer drawing={drawing} />
        <LabelLayer drawing={drawing} />
        {renderOverlay(drawing)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
});
