import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useCommand } from '@/hooks/use-command';
import { buildLayoutViews, groupIdenticalLayouts, type LayoutView } from '@/lib/plan/layout-view';
import { buildStepInstructions, type StepInstruction } from '@/lib/plan/step-instructions';
import { formatDate } from '@/lib/text/dates';
import { getStrategyLabel } from '@/lib/text/labels';
import { joinDetails } from '@/lib/text/phrases';
import { toggleMember } from '@/model/collections';
import type { PlanDetail } from '@/workflows/plans/load-plans';
import { sharePlan } from '@/workflows/plans/share-plan';

import { useDiagramScale } from '../diagram/layout-diagram';
import { describeMaterial } from '../materials/describe-material';
import { VirtualList } from '../nav/screen';
import { ScreenFrame } from '../nav/screen-frame';
import { Button, ButtonRow } from '../ui/button';
import { Card, RowGroupCell } from '../ui/card';
import { Notice } from '../ui/notice';
import { Caption } from '../ui/text';
import { AreaBreakdownSection } from './area-breakdown-section';
import { LayoutSummary, StepRow } from './layout-summary';
import { OffcutSaving, PlanFigures } from './plan-figures';
import { PlanFooter } from './plan-footer';
import { UnplacedSection } from './unplaced-section';
import { useGeneratePlans } from './use-generate-plans';

/** One layout fills the first screen, so the second need not be drawn before it shows. */
const LAYOUT_DRAWING = { initialDrawBatchSize: 1 };

/** A layout and its shown steps form one card, which `isLast` closes. */
type PlanItem = { id: string; isLast: boolean } & (
  { type: 'layout'; group: LayoutView[] } | { type: 'step'; instruction: StepInstruction }
);

function listPlanItems(groups: LayoutView[][], expandedIds: string[]): PlanItem[] {
  return groups.flatMap((group): PlanItem[] => {
    const { id } = group[0].layout;
    const instructions = expandedIds.includes(id) ? buildStepInstructions(group[0]) : [];
    return [
      { type: 'layout', id, group, isLast: instructions.length === 0 },
      ...instructions.map((instruction, index): PlanItem => ({
        type: 'step',
        id: instruction.step.id,
        instruction,
        isLast: index === instructions.length - 1,
      })),
    ];
  });
}

function PlanOverview({ detail: { records, status } }: { detail: PlanDetail }): ReactElement {
  const { runTask } = useCommand();
  const { plan, unplaced } = records;
  const { material } = plan.snapshot;
  const exportPlan = (format: 'pdf' | 'csv'): void =>
    runTask((workshop) => sharePlan(workshop, { planId: plan.id, format }));
  return (
    <>
      {status === 'stale' && (
        <Notice
          tone="warning"
          title="This plan is out of date"
          message="The parts, the stock, the kerf or the trim have changed."
        />
      )}
      {status === 'chosen' && (
        <Notice tone="brand" icon="bookmark-outline" message="This plan is chosen and its stock is reserved." />
      )}
      <Card>
        <PlanFigures plan={plan} unplacedCount={unplaced.length} />
        <Caption>{joinDetails(material.name, describeMaterial(material))}</Caption>
        <OffcutSaving plan={plan} />
        <ButtonRow>
          <Button label="Export PDF" icon="share-outline" variant="secondary" onPress={() => exportPlan('pdf')} />
          <Button label="Export CSV" icon="share-outline" variant="secondary" onPress={() => exportPlan('csv')} />
        </ButtonRow>
      </Card>
    </>
  );
}

/** `strategy` names the card that opened the plan, where several strategies share it. */
export function PlanDetailScreen({ detail, strategy }: { detail: PlanDetail; strategy?: string }): ReactElement {
  const { records, status, unplacedAdvice } = detail;
  const { plan, layouts } = records;
  const { projectName, material, stock } = plan.snapshot;
  const generatePlans = useGeneratePlans('dismissTo');
  const scale = useDiagramScale(stock);
  const [expandedIds, setExpandedIds] = useState(layouts.length === 1 ? [layouts[0].id] : []);
  const views = useMemo(() => buildLayoutViews(records), [records]);
  const groups = useMemo(() => groupIdenticalLayouts(views), [views]);
  const planAgain = (): void => generatePlans({ projectId: plan.projectId });

  function renderItem(item: PlanItem): ReactElement {
    return (
      <View style={item.isLast && styles.cardEnd}>
        <RowGroupCell isFirst={item.type === 'layout'} isLast={item.isLast}>
          {item.type === 'step' ? (
            <StepRow instruction={item.instruction} />
          ) : (
            <LayoutSummary
              group={item.group}
              scale={scale}
              areStepsShown={!item.isLast}
              onToggleSteps={() => setExpandedIds((ids) => toggleMember(ids, item.id))}
            />
          )}
        </RowGroupCell>
      </View>
    );
  }

  return (
    <ScreenFrame
      title={getStrategyLabel(plan.strategies.find((own) => own === strategy) ?? plan.strategy, material.kind)}
      caption={
        status === 'read_only'
          ? joinDetails(projectName, `planned ${formatDate(plan.createdAt)}`, 'read-only')
          : projectName
      }
      footer={status !== 'read_only' && <PlanFooter detail={detail} onReplan={planAgain} />}
    >
      <VirtualList
        items={listPlanItems(groups, expandedIds)}
        keyExtractor={(item) => item.id}
        overrideProps={LAYOUT_DRAWING}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        header={
          <>
            <PlanOverview detail={detail} />
            <UnplacedSection plan={plan} advice={unplacedAdvice} onReplan={planAgain} />
          </>
        }
        trailer={views.length > 0 && <AreaBreakdownSection views={views} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  cardEnd: { paddingBottom: SPACING.md },
});
