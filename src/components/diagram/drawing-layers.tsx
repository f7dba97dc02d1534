import { type ReactElement, useId } from 'react';
import { Defs, Path, Pattern, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Box, TextLine } from '@/lib/drawing/fit-label';
import type { LayoutDrawing } from '@/lib/drawing/layout-drawing';
import { REGION_LABELS } from '@/lib/plan/area-breakdown';

export function toPathData(boxes: Box[]): string {
  return boxes.map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`).join('');
}

/** One path per type of region keeps the number of native views small. */
export function RegionLayer({ drawing }: { drawing: LayoutDrawing }): ReactElement {
  const colors = useTheme().drawing;
  const hatchId = `hatch${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <Pattern id={hatchId} width={6} height={6} patternUnits="userSpaceOnUse">
          <Rect width={6} height={6} fill={colors.scrap} />
          <Path d="M0 6L6 0M-1 1L1 -1M5 7L7 5" stroke={colors.hatch} strokeWidth={0.8} />
        </Pattern>
      </Defs>
      {REGION_LABELS.map(([type]) => {
        const boxes = drawing.regions.filter((region) => region.type === type).map(({ box }) => box);
        return (
          boxes.length > 0 && (
            <Path key={type} d={toPathData(boxes)} fill={type === 'scrap' ? `url(#${hatchId})` : colors[type]} />
          )
        );
      })}
      <Rect {...drawing.stockBox} fill="none" stroke={colors.outline} />
    </>
  );
}

function TextLines({ lines, color }: { lines: TextLine[]; color: string }): ReactElement[] {
  return lines.map(({ text, x, y, fontSize, isBold, isVertical }, index) => (
    <SvgText
      key={index}
      x={x}
      y={y}
      transform={isVertical ? `rotate(-90 ${x} ${y})` : undefined}
      fontSize={fontSize}
      fontFamily={isBold ? FONTS.semibold : FONTS.regular}
      textAnchor="middle"
      fill={color}
    >
      {text}
    </SvgText>
  ));
}

export function LabelLayer({ drawing }: { drawing: LayoutDrawing }): ReactElement {
  const theme = useTheme();
  const annotationColor = theme.tones.neutral.ink;
  return (
    <>
      <TextLines lines={drawing.regions.flatMap(({ lines }) => lines)} color={theme.drawing.label} />
      <TextLines lines={drawing.annotations} color={annotationColor} />
      {drawing.annotationPath !== '' && <Path d={drawing.annotationPath} fill="none" stroke={annotationColor} />}
    </>
  );
}
