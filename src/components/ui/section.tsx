import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { type Action, Button } from './button';
import { Column, Flexible, Row } from './layout';
import { Caption, Heading } from './text';

interface SectionProps {
  title: string;
  caption?: string;
  action?: Action | false;
}

export function Section({ title, caption, action, children }: PropsWithChildren<SectionProps>): ReactElement {
  return (
    <Column gap="sm">
      <Row style={styles.header}>
        <Flexible>
          <Heading variant="label" color="neutral" style={styles.title}>
            {title}
          </Heading>
          {caption ? <Caption>{caption}</Caption> : null}
        </Flexible>
        {action && <Button {...action} variant="link" />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.xs },
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
