import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_MAX_WIDTH, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { SlidingMarker } from '../anim/sliding-marker';
import { Touchable } from '../anim/touchable';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export const TABS = [
  { name: 'index', label: 'Projects', icon: 'hammer' },
  { name: 'inventory', label: 'Inventory', icon: 'layers' },
  { name: 'history', label: 'History', icon: 'time' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        <SlidingMarker index={state.index} slotCount={TABS.length}>
          <View style={styles.marker} />
        </SlidingMarker>
        {TABS.map(({ name, label, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'brand' : 'neutral';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <Text variant="micro" color={color} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ card, border, tones }) => ({
  bar: { backgroundColor: card, borderTopWidth: StyleSheet.hairlineWidth, borderColor: border, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_MAX_WIDTH },
  marker: { width: 32, height: 3, alignSelf: 'center', borderRadius: RADIUS.pill, backgroundColor: tones.brand.ink },
  tab: { flex: 1, minHeight: 52, paddingTop: 8, paddingBottom: 4, alignItems: 'center', justifyContent: 'center' },
}));
