import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { groupPlacedParts } from '@/lib/drawing/layout-drawing';
import { formatCompactSize, formatSize } from '@/lib/length/format-length';
import { getLayoutTitle, type LayoutView } from '@/lib/plan/layout-view';
import { describeRepeats, describeResults, type StepInstruction } from '@/lib/plan/step-instructions';
import { formatCount, joinDetails } from '@/lib/text/phrases';

import { ZoomableDiagram } from '../diagram/zoomable-diagram';
import { Button } from '../ui/button';
import { Tile } from '../ui/icon';
import { ItemRow } from '../ui/item-row';
import { Column, Flexible, Row } from '../ui/layout';
import { Caption, Heading, Text } from '../ui/text';

function Legend({ view }: { view: LayoutView }): ReactElement {
  return (
    <Column gap="xs">
      {groupPlacedParts(view.placedParts).map(([{ part, partNumber }, ...others]) => (
        <Row key={part.id} alignsTop>
          <Text variant="label" style={styles.partNumber}>
            #{partNumber}
          </Text>
          <Row wraps style={styles.legendText}>
            <Caption color="text">
              {part.label}
              {others.length > 0 && ` (${1 + others.length})`}
            </Caption>
            <Caption>{formatCompactSize(part, view.material.unit)}</Caption>
          </Row>
        </Row>
      ))}
    </Column>
  );
}

interface LayoutSummaryProps {
  /** Identical layouts, drawn once. */
  group: LayoutView[];
  scale: number;
  areStepsShown: boolean;
  onToggleSteps: () => void;
}

export function LayoutSummary({ group, scale, areStepsShown, onToggleSteps }: LayoutSummaryProps): ReactElement {
  const [view] = group;
  const { stock, material, steps } = view;
  return (
    <Column style={styles.summary}>
      <Row>
        <Flexible>
          <Heading>{getLayoutTitle(group)}</Heading>
          <Caption>{joinDetails(formatSize(stock, material.unit), stock.location, describeRepeats(group))}</Caption>
        </Flexible>
        {group.length > 1 && <Tile text={`×${group.length}`} />}
      </Row>
      <ZoomableDiagram key={view.layout.id} view={view} scale={scale} />
      <Legend view={view} />
      {steps.length === 0 ? (
        <Caption>No cut is needed.</Caption>
      ) : (
        <View style={styles.toggle}>
          <Button
            label={`${areStepsShown ? 'Hide' : 'Show'} ${formatCount(steps.length, 'step')}`}
            icon={areStepsShown ? 'chevron-up' : 'chevron-down'}
            variant="link"
            onPress={onToggleSteps}
          />
        </View>
      )}
    </Column>
  );
}

export function StepRow({ instruction }: { instruction: StepInstruction }): ReactElement {
  const { step, pickUp, results } = instruction;
  const finishedPieces = describeResults(results);
  return (
    <ItemRow leading={<Tile text={String(step.order)} tone="neutral" />} title={step.description} caption={pickUp}>
      {finishedPieces !== '' && (
        <Text variant="label" color="brand">
          Gives {finishedPieces}
        </Text>
      )}
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACING.lg },
  partNumber: { minWidth: 26, flexShrink: 0 },
  legendText: { flex: 1, justifyContent: 'space-between', rowGap: 0 },
  toggle: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
