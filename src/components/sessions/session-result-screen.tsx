import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommand } from '@/hooks/use-command';
import { formatSize } from '@/lib/length/format-length';
import { getLayoutTitle, type LayoutView } from '@/lib/plan/layout-view';
import { formatDateTime } from '@/lib/text/dates';
import { formatCount, formatList, joinDetails } from '@/lib/text/phrases';
import { countPieces, groupBy } from '@/model/collections';
import { useSessionResultQuery } from '@/store/api';
import type { WorkflowContext } from '@/workflows/context';
import { createFollowUpProject, type KeptRemainder, type SessionResult } from '@/workflows/sessions/session-result';

import { LayoutDiagram } from '../diagram/layout-diagram';
import { PieceSpotlight, PieceTags } from '../diagram/overlays';
import { goToProjects } from '../nav/go-back';
import { VirtualCardList } from '../nav/screen';
import { ScreenFrame } from '../nav/screen-frame';
import { useGeneratePlans } from '../plans/use-generate-plans';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Tile } from '../ui/icon';
import { ItemRow } from '../ui/item-row';
import { Column } from '../ui/layout';
import { Notice } from '../ui/notice';
import { QueryFallback } from '../ui/query-fallback';
import { Heading } from '../ui/text';
import type { SessionProps } from './session-loader';

function KeptOffcutsCard({ view, kept }: { view: LayoutView; kept: KeptRemainder[] }): ReactElement {
  const tags = kept.map(({ remainder, offcut }) => ({
    rectangle: { ...remainder, width: remainder.width ?? 1 },
    text: offcut.code ?? '',
  }));
  return (
    <Card>
      <Heading>From {getLayoutTitle([view])}</Heading>
      <LayoutDiagram
        view={view}
        hasLabels={false}
        renderOverlay={(drawing) => (
          <>
            <PieceSpotlight drawing={drawing} pieces={tags.map(({ rectangle }) => rectangle)} />
            <PieceTags drawing={drawing} tags={tags} />
          </>
        )}
      />
      <Column gap="none">
        {kept.map(({ offcut }) => (
          <ItemRow
            key={offcut.id}
            leading={<Tile text={offcut.code} />}
            title={formatSize(offcut, view.material.unit)}
            caption={offcut.location}
            onPress={() => router.navigate(`/stock/${offcut.id}`)}
          />
        ))}
      </Column>
    </Card>
  );
}

function FollowUpOffer({ sessionId, result }: { sessionId: string; result: SessionResult }): ReactElement | null {
  const { missingParts, followUpProject } = result;
  const { runTask } = useCommand();
  const generatePlans = useGeneratePlans();
  if (missingParts.length === 0) return null;

  async function openFollowUp(workshop: WorkflowContext): Promise<void> {
    const projectId = await createFollowUpProject(workshop, sessionId);
    router.push(`/projects/${projectId}`);
    if (!followUpProject) generatePlans({ projectId });
  }
  return (
    <Notice
      tone="warning"
      title={`${formatCount(countPieces(missingParts), 'piece')} still to cut`}
      message={formatList(missingParts.map(({ quantity, label }) => `${quantity} × ${label}`))}
      action={{
        label: followUpProject ? 'Open the follow-up project' : 'Plan a follow-up project',
        onPress: () => runTask(openFollowUp),
      }}
    />
  );
}

export function SessionResultScreen({ session, views }: SessionProps): ReactElement {
  const query = useSessionResultQuery(session.id);
  const keptRemainders = query.data?.keptRemainders ?? [];
  const keptByLayoutId = groupBy(keptRemainders, ({ remainder }) => remainder.layoutId);
  const header = query.data && (
    <>
      <Notice
        tone="success"
        title={`Used ${formatCount(session.consumedStockIds.length, 'piece')}, kept ${formatCount(keptRemainders.length, 'offcut')}`}
        message={
          keptRemainders.length > 0
            ? 'Pencil each code on its piece, so that you can find it for the next job.'
            : 'Your inventory is up to date.'
        }
      />
      <FollowUpOffer sessionId={session.id} result={query.data} />
    </>
  );
  return (
    <ScreenFrame
      title={session.status === 'completed' ? 'Cutting complete' : 'Cutting abandoned'}
      caption={joinDetails(session.projectName, formatDateTime(session.endedAt ?? session.startedAt))}
      headerAction={{
        label: 'Review plan',
        icon: 'grid-outline',
        onPress: () => router.navigate(`/plans/${session.planId}/review`),
      }}
    >
      <VirtualCardList
        items={views.filter(({ layout }) => keptByLayoutId.has(layout.id))}
        keyExtractor={({ layout }) => layout.id}
        renderItem={(view) => <KeptOffcutsCard view={view} kept={keptByLayoutId.get(view.layout.id) ?? []} />}
        header={header ?? <QueryFallback query={query} />}
        trailer={<Button label="Back to Projects" variant="secondary" onPress={goToProjects} />}
      />
    </ScreenFrame>
  );
}
