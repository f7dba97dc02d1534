import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ProjectDetail } from '@/workflows/projects/load-project';

import { Notice } from '../ui/notice';

/** The one thing about a project's state that the maker should know before acting. */
export function ProjectNotice({ detail }: { detail: ProjectDetail }): ReactElement | null {
  const { project, material, stockCount, session, isChosenPlanOutdated } = detail;
  const viewPlan = { label: 'View the plan', onPress: () => router.navigate(`/plans/${project.chosenPlanId}`) };

  if (isChosenPlanOutdated)
    return (
      <Notice
        tone="warning"
        message="The parts, kerf or trim have changed since you chose a plan. Generate plans and choose again."
      />
    );
  if (project.status === 'planned')
    return (
      <Notice
        tone="brand"
        icon="bookmark-outline"
        message="A plan is chosen and its stock is reserved."
        action={viewPlan}
      />
    );
  if (project.status === 'completed')
    return <Notice tone="success" message="This project is cut. Duplicate it to make it again." action={viewPlan} />;
  if (project.status !== 'draft')
    return (
      <Notice
        icon="lock-closed-outline"
        message="Parts can’t change while the project is being cut."
        action={viewPlan}
      />
    );
  if (session && session.consumedStockIds.length > 0) {
    return (
      <Notice
        tone="warning"
        message="Cutting was abandoned part-way, so some of these parts may be cut already."
        action={{ label: 'See what is missing', onPress: () => router.navigate(`/sessions/${session.id}`) }}
      />
    );
  }
  if (stockCount > 0) return null;
  return (
    <Notice
      tone="brand"
      icon="layers-outline"
      message={`You have no ${material.name} in stock. Add what you have, or generate plans to learn what to buy.`}
      action={{ label: 'Add stock', onPress: () => router.navigate(`/stock/new?materialId=${material.id}`) }}
    />
  );
}
