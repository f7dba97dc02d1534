import type { ReactElement } from 'react';

import { SAFETY_NOTICE } from '@/model/settings';

import { Card } from '../ui/card';
import { Tile } from '../ui/icon';
import { Row } from '../ui/layout';
import { Heading, Text } from '../ui/text';

export function SafetyCard(): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Tile icon="warning-outline" tone="warning" />
        <Heading>Safety notice</Heading>
      </Row>
      <Text color="neutral">{SAFETY_NOTICE}</Text>
    </Card>
  );
}
