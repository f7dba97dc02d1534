import { type ReactElement, useEffect } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import { STOCK_NOUNS } from '@/lib/text/phrases';
import { STRATEGIES, type Strategy } from '@/model/enums';
import { requireValue } from '@/model/errors';
import { isProjectEditable } from '@/model/project';
import { cancelPlanning, startPlanning } from '@/store/planning-slice';
import { MAX_SEARCH_EFFORT } from '@/workflows/plans/generate-plans';
import type { Candidates, CandidateSummary } from '@/workflows/plans/load-plans';

import { goBack } from '../nav/go-back';
import { Screen } from '../nav/screen';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { Notice } from '../ui/notice';
import { StatusView } from '../ui/status-view';
import { Caption } from '../ui/text';
import { CandidateCard } from './candidate-card';
import { PlanningProgress } from './planning-progress';
import { UnplacedSection } from './unplaced-section';

function CandidateList({ candidates }: { candidates: Candidates }): ReactElement {
  const { project, material, summaries, isStale, unplacedAdvice } = candidates;
  const dispatch = useStoreDispatch();
  const generatePlans = (): void => void dispatch(startPlanning({ projectId: project.id }));
  if (summaries.length === 0) {
    return (
      <StatusView
        icon="grid-outline"
        title="No plans yet"
        message="Generate plans to compare three ways of cutting this project."
        action={{ label: 'Generate plans', onPress: generatePlans }}
      />
    );
  }

  const findSummary = (strategy: Strategy): CandidateSummary =>
    requireValue(
      summaries.find(({ plan }) => plan.strategies.includes(strategy)),
      `candidate for ${strategy}`,
    );
  const fewerNewPlan = findSummary('fewer_new').plan;
  const isEditable = isProjectEditable(project);
  const mayImprove =
    isEditable && !isStale && !fewerNewPlan.isNewStockCountOptimal && fewerNewPlan.searchEffort < MAX_SEARCH_EFFORT;

  return (
    <>
      {isEditable && isStale && (
        <Notice
          tone="warning"
          title="These plans are out of date"
          message="The parts, the stock, the kerf or the trim have changed."
          action={{ label: 'Generate plans again', onPress: generatePlans }}
        />
      )}
      <UnplacedSection plan={summaries[0].plan} advice={unplacedAdvice} onReplan={generatePlans} />
      {STRATEGIES.map((strategy) => (
        <CandidateCard
          key={strategy}
          strategy={strategy}
          summary={findSummary(strategy)}
          fewerNewPlan={fewerNewPlan}
          isChosen={findSummary(strategy).plan.id === project.chosenPlanId}
        />
      ))}
      {mayImprove && (
        <Column gap="sm">
          <Button
            label="Search longer"
            icon="hourglass-outline"
            variant="secondary"
            onPress={() => void dispatch(startPlanning({ projectId: project.id, isLongerSearch: true }))}
          />
          <Caption isCentered>
            A plan with fewer {STOCK_NOUNS[material.kind]}s hasn’t been ruled out. A longer search never needs more.
          </Caption>
        </Column>
      )}
    </>
  );
}

export function CandidatesScreen({
  candidates,
  isRefreshing,
}: {
  candidates: Candidates;
  isRefreshing: boolean;
}): ReactElement {
  const { project } = candidates;
  const dispatch = useStoreDispatch();
  const isPlanning = useStoreSelector(
    ({ planning }) => planning.projectId === project.id && planning.activeRequestId !== null,
  );
  const errorMessage = useStoreSelector(({ planning }) =>
    planning.projectId === project.id ? planning.errorMessage : null,
  );
  // A search that nobody is waiting for would only slow the next screen.
  useEffect(() => () => void dispatch(cancelPlanning()), [dispatch]);

  function renderContent(): ReactElement {
    if (isPlanning || isRefreshing) return <PlanningProgress />;
    if (errorMessage === null) return <CandidateList candidates={candidates} />;
    return (
      <StatusView
        icon="alert-circle-outline"
        tone="danger"
        title="Couldn’t plan this"
        message={errorMessage}
        action={{ label: 'Back to the project', onPress: goBack }}
      />
    );
  }
  return (
    <Screen title="Candidates" caption={project.name}>
      {renderContent()}
    </Screen>
  );
}
