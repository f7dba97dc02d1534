import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { type Action, Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Heading, Text } from './text';

interface StatusViewProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

/** What a screen shows in place of content: why there is none, and what to do next. */
export function StatusView({ icon, title, message, tone = 'brand', action, children }: StatusViewProps): ReactElement {
  const tint = { backgroundColor: useTheme().tones[tone].tint };
  return (
    <Column gap="lg" style={styles.container}>
      <View style={styles.emblem}>
        <View style={[styles.outerDisc, tint]} />
        <View style={[styles.innerDisc, tint]}>
          <Icon name={icon} size={32} color={tone} />
        </View>
      </View>
      <Column gap="xs">
        <Heading variant="figure" isCentered>
          {title}
        </Heading>
        <Text color="neutral" isCentered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 320, alignSelf: 'center', paddingVertical: SPACING.xxl },
  emblem: { width: 104, height: 104, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  outerDisc: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, opacity: 0.5 },
  innerDisc: { width: 72, height: 72, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
