import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';
import type { Size } from '@/model/geometry';

import { TILE_SIZE } from '../ui/icon';

const DEFAULT_FRAME = { width: TILE_SIZE, height: TILE_SIZE };
const BAR_HEIGHT = 10;
const MIN_EXTENT = 4;
const GRAIN_LINE_SPACING = 7;
const MAX_GRAIN_LINE_COUNT = 8;

interface PiecePictureProps {
  size: Size;
  hasGrain: boolean;
  frame?: { width: number; height: number };
  /** The length that spans the frame. Pictures that share it are to one scale. */
  referenceLength?: number;
}

/** A piece in proportion, with lines along its length where the grain matters. */
export function PiecePicture({
  size,
  hasGrain,
  frame = DEFAULT_FRAME,
  referenceLength = 0,
}: PiecePictureProps): ReactElement {
  const styles = useStyles();
  const scale = Math.min(frame.width / Math.max(size.length, referenceLength), frame.height / (size.width ?? 1));
  const width = Math.max(MIN_EXTENT, size.length * scale);
  const height = size.width === null ? BAR_HEIGHT : Math.max(MIN_EXTENT, size.width * scale);
  const lineCount = hasGrain ? Math.min(MAX_GRAIN_LINE_COUNT, Math.max(1, Math.floor(height / GRAIN_LINE_SPACING))) : 0;
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <View style={[styles.piece, { width, height }]}>
        {Array.from({ length: lineCount }, (_, index) => (
          <View key={index} style={styles.grainLine} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ drawing }) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  piece: {
    justifyContent: 'space-evenly',
    borderWidth: 1,
    borderRadius: 2,
    borderColor: drawing.outline,
    backgroundColor: drawing.part,
  },
  grainLine: { height: 1, marginHorizontal: '12%', opacity: 0.4, backgroundColor: drawing.outline },
}));
