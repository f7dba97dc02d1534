import { type ReactElement, useMemo } from 'react';

import type { Tone } from '@/constants/theme';
import { getLayoutTitle, type LayoutView } from '@/lib/plan/layout-view';
import { buildStepInstructions, type ResultingPiece } from '@/lib/plan/step-instructions';

import { LayoutDiagram } from '../diagram/layout-diagram';
import { CutMarker } from '../diagram/overlays';
import { Card } from '../ui/card';
import { Icon, type IconName } from '../ui/icon';
import { Column, Flexible, Row } from '../ui/layout';
import { Caption, Text } from '../ui/text';

const RESULT_SYMBOLS: Record<ResultingPiece['type'], { name: IconName; color: Tone }> = {
  part: { name: 'checkmark-circle', color: 'success' },
  in_progress: { name: 'arrow-forward-circle-outline', color: 'neutral' },
  keepable: { name: 'layers-outline', color: 'brand' },
  scrap: { name: 'trash-outline', color: 'neutral' },
};

/** Sets a fraction or a unit smaller than the whole number, so that 11 1/4″ cannot be read as 111/4″. */
function Measurement({ text }: { text: string }): ReactElement {
  const [whole, suffix] = text.split(' ');
  return (
    <Text variant="measurement" isCentered>
      {whole}{' '}
      <Text variant="display" maxFontSizeMultiplier={1}>
        {suffix}
      </Text>
    </Text>
  );
}

/** The step `order` of `view`: what to pick up, where to cut, and what comes off. */
export function StepCard({ view, order }: { view: LayoutView; order: number }): ReactElement {
  const instructions = useMemo(() => buildStepInstructions(view), [view]);
  const { step, action, measurement, reference, pickUp, results } = instructions[order - view.steps[0].order];
  const source = step === view.steps[0] ? view.stock.location : getLayoutTitle([view]);
  return (
    <>
      <Card>
        <Column gap="none">
          <Caption>Pick up{source && `, from ${source}`}</Caption>
          <Text variant="strong">{pickUp}</Text>
        </Column>
        <Column gap="none" accessible aria-live="polite">
          <Text variant="figure" color="brand" isCentered>
            {action}
          </Text>
          <Measurement text={measurement} />
          <Text color="neutral" isCentered>
            {reference}, blade on the waste side
          </Text>
        </Column>
        <LayoutDiagram view={view} renderOverlay={(drawing) => <CutMarker drawing={drawing} step={step} />} />
      </Card>
      <Card>
        <Caption>This cut gives</Caption>
        {results.map(({ type, name, size }, index) => (
          <Row key={index}>
            <Icon {...RESULT_SYMBOLS[type]} />
            <Flexible>
              <Text variant="strong">{name}</Text>
            </Flexible>
            <Text color="neutral">{size}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}
