import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text, type TextColor, useColorStyles } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;
export const TILE_SIZE = 42;

/** Icons are decoration: the control around one carries its label. */
export function Icon({
  name,
  size = 20,
  color = 'neutral',
}: {
  name: IconName;
  size?: number;
  color?: TextColor;
}): ReactElement {
  return <Ionicons name={name} size={size} style={useColorStyles()[color]} aria-hidden />;
}

/** A tinted square with an icon or a few characters. */
export function Tile({
  icon,
  text,
  tone = 'brand',
}: {
  icon?: IconName;
  text?: string | null;
  tone?: Tone;
}): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      {icon ? (
        <Icon name={icon} color={tone} />
      ) : (
        <Text variant="strong" color={tone} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
