import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SPACING } from '@/constants/theme';
import { useCardWidth } from '@/hooks/use-card-width';
import { describeTradeOff } from '@/lib/plan/plan-summary';
import { getStrategyLabel } from '@/lib/text/labels';
import { sumBy } from '@/model/collections';
import type { Strategy } from '@/model/enums';
import type { Plan } from '@/model/plan';
import type { CandidateSummary } from '@/workflows/plans/load-plans';

import { LayoutThumbnail } from '../diagram/layout-thumbnail';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { Icon, type IconName, Tile } from '../ui/icon';
import { Column, Flexible, Row } from '../ui/layout';
import { Caption, Text } from '../ui/text';
import { OffcutSaving, PlanFigures } from './plan-figures';

const STRATEGY_ICONS: Record<Strategy, IconName> = {
  offcut_first: 'leaf-outline',
  fewer_new: 'layers-outline',
  easier_cuts: 'cut-outline',
};
const THUMBNAIL_HEIGHT = 64;
const OVERFLOW_LABEL_WIDTH = 44;

/** Sheets side by side, bars one above another. */
function Thumbnails({ plan, thumbnails }: CandidateSummary): ReactElement {
  const hiddenCount = plan.snapshot.stock.length - thumbnails.length;
  const width = useCardWidth() - (hiddenCount > 0 ? OVERFLOW_LABEL_WIDTH : 0);
  const stock = thumbnails.map((view) => view.stock);
  const isSheet = plan.snapshot.material.kind === 'sheet';
  const scale = isSheet
    ? Math.min(
        (width - stock.length * SPACING.sm) / sumBy(stock, (piece) => piece.length),
        THUMBNAIL_HEIGHT / Math.max(...stock.map((piece) => piece.width ?? 1)),
      )
    : (width - 1) / Math.max(...stock.map((piece) => piece.length));
  const pictures = thumbnails.map((view) => <LayoutThumbnail key={view.layout.id} view={view} scale={scale} />);
  return (
    <Row aria-hidden>
      {isSheet ? pictures : <Column gap="xs">{pictures}</Column>}
      {hiddenCount > 0 && <Caption maxFontSizeMultiplier={1}>+{hiddenCount}</Caption>}
    </Row>
  );
}

interface CandidateCardProps {
  strategy: Strategy;
  summary: CandidateSummary;
  fewerNewPlan: Plan;
  isChosen: boolean;
}

export function CandidateCard({ strategy, summary, fewerNewPlan, isChosen }: CandidateCardProps): ReactElement {
  const { plan, unplaced, thumbnails } = summary;
  return (
    <Card onPress={() => router.navigate(`/plans/${plan.id}?strategy=${strategy}`)}>
      <Row gap="md">
        <Tile icon={STRATEGY_ICONS[strategy]} />
        <Flexible>
          <Text variant="heading">{getStrategyLabel(strategy, plan.snapshot.material.kind)}</Text>
          <Caption>{describeTradeOff(strategy, plan, fewerNewPlan)}</Caption>
        </Flexible>
        {isChosen && <Badge label="Chosen" tone="brand" />}
        <Icon name="chevron-forward" size={18} />
      </Row>
      {thumbnails.length > 0 && <Thumbnails {...summary} />}
      <PlanFigures plan={plan} unplacedCount={unplaced.length} />
      {strategy === plan.strategy && <OffcutSaving plan={plan} />}
    </Card>
  );
}
