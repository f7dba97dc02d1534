import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Rect } from 'react-native-svg';

import { SPACING } from '@/constants/theme';
import { useCardWidth } from '@/hooks/use-card-width';
import { useTheme } from '@/hooks/use-theme';
import { buildLayoutDrawing, describeLayout } from '@/lib/drawing/layout-drawing';
import { formatSize } from '@/lib/length/format-length';
import type { Region } from '@/lib/plan/area-breakdown';
import { type LayoutView, toSize } from '@/lib/plan/layout-view';
import { joinDetails } from '@/lib/text/phrases';

import { IconButton } from '../ui/button';
import { Flexible, Row } from '../ui/layout';
import { Caption, Text } from '../ui/text';
import { LabelLayer, RegionLayer } from './drawing-layers';
import { DIAGRAM_FONT_SIZE } from './layout-diagram';
import { clampViewport, FULL_VIEWPORT, panViewport, zoomViewport } from './viewport';

const BUTTON_ZOOM_FACTOR = 2;

function describeRegion({ type, rectangle, placedPart }: Region, { material }: LayoutView): string {
  if (placedPart)
    return joinDetails(
      placedPart.part.label,
      formatSize(placedPart.part, material.unit),
      placedPart.rotated && 'turned',
    );
  return joinDetails(
    type === 'keepable' ? 'Leftover' : 'Scrap',
    formatSize(toSize(rectangle, material.kind), material.unit),
  );
}

/** A layout that can be pinched, panned and tapped. */
export function ZoomableDiagram({ view, scale }: { view: LayoutView; scale: number }): ReactElement {
  const { tones } = useTheme();
  const [viewport, setViewport] = useState(FULL_VIEWPORT);
  const [selectedRegion, setSelectedRegion] = useState<Region | null>(null);
  const { zoom } = viewport;

  // A gesture only moves the view box. Labels are laid out again at whole zoom levels, where more of them fit.
  const detailLevel = Math.floor(zoom);
  const drawing = useMemo(
    () => buildLayoutDrawing(view, { scale: scale * detailLevel, fontSize: DIAGRAM_FONT_SIZE }),
    [view, scale, detailLevel],
  );
  const magnification = zoom / detailLevel;
  // A small piece grows with the zoom until it fills the window.
  const width = useCardWidth();
  const height = Math.min(drawing.height * magnification, width);
  const overflow = { width: drawing.width * magnification - width, height: drawing.height * magnification - height };
  const { x: left, y: top } = clampViewport(viewport, overflow);
  const viewBox = [left, top, width, height].map((value) => value / magnification).join(' ');
  const applyZoom = (factor: number): void =>
    setViewport(zoomViewport(clampViewport(viewport, overflow), factor, { x: 0, y: 0 }));

  function selectRegionAt(x: number, y: number): void {
    const pieces = drawing.regions.filter(({ type }) => type !== 'kerf' && type !== 'trim');
    setSelectedRegion(
      pieces.find(({ box }) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height) ?? null,
    );
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setViewport((current) => zoomViewport(current, scaleChange, { x: focalX, y: focalY })),
    );
  // Unzoomed, a drag belongs to the list that holds the drawing.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(zoom > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setViewport((current) => panViewport(current, { x: changeX, y: changeY }, overflow)),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SPACING.md)
    .onStart(({ x, y }) => selectRegionAt((left + x) / magnification, (top + y) / magnification));

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)} touchAction="pan-y">
        <View accessible role="img" aria-label={describeLayout(view)} collapsable={false} style={{ width, height }}>
          <Svg width={width} height={height} viewBox={viewBox}>
            <RegionLayer drawing={drawing} />
            <LabelLayer drawing={drawing} />
            {selectedRegion && (
              <Rect {...drawing.toBox(selectedRegion.rectangle)} fill="none" stroke={tones.brand.ink} strokeWidth={3} />
            )}
          </Svg>
        </View>
      </GestureDetector>
      <Row gap="none" style={styles.toolbar}>
        <Flexible>
          {selectedRegion ? (
            <Text variant="label" color="brand" aria-live="polite">
              {describeRegion(selectedRegion, view)}
            </Text>
          ) : (
            <Caption>Tap a part to read it</Caption>
          )}
        </Flexible>
        {zoom > 1 && (
          <IconButton label="Zoom out" icon="contract-outline" onPress={() => applyZoom(1 / BUTTON_ZOOM_FACTOR)} />
        )}
        <IconButton label="Zoom in" icon="expand-outline" onPress={() => applyZoom(BUTTON_ZOOM_FACTOR)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginRight: -SPACING.md, marginBottom: -SPACING.md, marginTop: -SPACING.xs },
});
