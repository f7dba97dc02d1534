import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

/** The region that each picture points out, on a 52 × 34 sheet. */
const HIGHLIGHT_PATHS = {
  kerf: 'M25 2h6v34h-6z',
  trim: 'M2 2h52v34H2zM7 7v24h42V7z',
  keep: 'M32 16h22v20H32z',
  grain: 'M9 19l7-5v4h24v-4l7 5l-7 5v-4H16v4zM7 8h42v1H7zM7 29h42v1H7z',
};

export type Concept = keyof typeof HIGHLIGHT_PATHS;

export function ConceptPicture({ concept }: { concept: Concept }): ReactElement {
  const { drawing, tones } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={56} height={38}>
        <Rect x={2} y={2} width={52} height={34} fill={drawing.part} stroke={drawing.outline} />
        <Path d={HIGHLIGHT_PATHS[concept]} fill={tones.brand.ink} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
