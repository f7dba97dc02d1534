import type { ReactElement } from 'react';
import { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { BASELINE_OFFSET } from '@/lib/drawing/fit-label';
import type { LayoutDrawing } from '@/lib/drawing/layout-drawing';
import type { Rectangle } from '@/model/geometry';
import type { CutStep } from '@/model/plan';

import { toPathData } from './drawing-layers';

const VEIL_OPACITY = 0.62;
const CUT_OVERHANG = 5;
const TAG_FONT_SIZE = 11;

/** Outlines `pieces` and fades the rest of the stock. */
export function PieceSpotlight({ drawing, pieces }: { drawing: LayoutDrawing; pieces: Rectangle[] }): ReactElement {
  const { card, tones } = useTheme();
  const boxes = pieces.map(drawing.toBox);
  return (
    <>
      <Path d={toPathData([drawing.stockBox, ...boxes])} fillRule="evenodd" fill={card} opacity={VEIL_OPACITY} />
      {boxes.length > 0 && <Path d={toPathData(boxes)} fill="none" stroke={tones.brand.ink} strokeWidth={2} />}
    </>
  );
}

export function CutMarker({
  drawing,
  step: { axis, position, piece },
}: {
  drawing: LayoutDrawing;
  step: CutStep;
}): ReactElement {
  const { tones } = useTheme();
  const { x, y, width, height } = drawing.toBox(axis === 'y' ? { ...piece, y: position } : { ...piece, x: position });
  const path =
    axis === 'y'
      ? `M${x - CUT_OVERHANG} ${y}h${width + 2 * CUT_OVERHANG}`
      : `M${x} ${y - CUT_OVERHANG}v${height + 2 * CUT_OVERHANG}`;
  return (
    <>
      <PieceSpotlight drawing={drawing} pieces={[piece]} />
      <Path d={path} stroke={tones.danger.ink} strokeWidth={4} strokeDasharray="9 3" />
    </>
  );
}

/** A disc with a few characters on each piece. It stays readable where the piece is a sliver. */
export function PieceTags({
  drawing,
  tags,
}: {
  drawing: LayoutDrawing;
  tags: { rectangle: Rectangle; text: string }[];
}): ReactElement[] {
  const { card, text: textColor } = useTheme();
  return tags.map(({ rectangle, text }, index) => {
    const box = drawing.toBox(rectangle);
    const radius = 5 + 3 * text.length;
    const x = Math.min(box.x + box.width / 2, drawing.width - radius);
    const y = Math.min(box.y + box.height / 2, drawing.height - radius);
    return (
      <G key={index} transform={`translate(${x} ${y})`}>
        <Circle r={radius} fill={textColor} />
        <SvgText
          y={BASELINE_OFFSET * TAG_FONT_SIZE}
          fontSize={TAG_FONT_SIZE}
          fontFamily={FONTS.semibold}
          textAnchor="middle"
          fill={card}
        >
          {text}
        </SvgText>
      </G>
    );
  });
}
