import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type Tone, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Touchable } from '../anim/touchable';
import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { Flexible, Row } from './layout';
import { Caption, Text } from './text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  brand: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action | false;
}

export function Notice({ message, title, tone = 'neutral', icon, action }: NoticeProps): ReactElement {
  const { tones } = useTheme();
  const actionColor = tone === 'neutral' ? 'brand' : tone;
  return (
    <Row alignsTop style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <Flexible>
        {title ? (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Caption color="text">{message}</Caption>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="strong" color={actionColor}>
              {action.label}
            </Text>
            <Icon name="arrow-forward" size={16} color={actionColor} />
          </Touchable>
        )}
      </Flexible>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.md },
  action: {
    minHeight: TOUCH_TARGET,
    marginBottom: -SPACING.md,
    marginTop: -SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
