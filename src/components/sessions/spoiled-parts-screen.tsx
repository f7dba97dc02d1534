import type { ReactElement } from 'react';

import { useCommand } from '@/hooks/use-command';
import { formatSize } from '@/lib/length/format-length';
import { getLayoutTitle } from '@/lib/plan/layout-view';
import { listFinishedParts } from '@/lib/plan/remainders';
import { joinDetails } from '@/lib/text/phrases';
import { getInstanceKey } from '@/model/plan';
import { setPartSpoiled } from '@/workflows/sessions/run-session';

import { VirtualRowGroup } from '../nav/screen';
import { ScreenFrame } from '../nav/screen-frame';
import { ItemRow } from '../ui/item-row';
import { StatusView } from '../ui/status-view';
import { Text } from '../ui/text';
import type { SessionProps } from './session-loader';

export function SpoiledPartsScreen({ session, views }: SessionProps): ReactElement {
  const { runTask } = useCommand();
  const spoiledKeys = session.spoiledParts.map(getInstanceKey);
  const items = views
    .flatMap((view) => listFinishedParts(view, session.currentStep).map((placed) => ({ view, placed })))
    .reverse();
  return (
    <ScreenFrame title="Spoiled parts" caption={session.projectName}>
      <VirtualRowGroup
        items={items}
        keyExtractor={({ placed }) => getInstanceKey(placed)}
        header={
          items.length > 0 && (
            <Text color="neutral">
              Tick any part that went wrong. At the end you can plan it again from your offcuts.
            </Text>
          )
        }
        trailer={
          items.length === 0 && (
            <StatusView
              icon="cut-outline"
              title="No part is cut yet"
              message="Finish the step that frees the part, then mark it here."
            />
          )
        }
        renderItem={({ view, placed }) => {
          const isSpoiled = spoiledKeys.includes(getInstanceKey(placed));
          const request = {
            sessionId: session.id,
            partId: placed.partId,
            instance: placed.instance,
            isSpoiled: !isSpoiled,
          };
          return (
            <ItemRow
              title={placed.part.label}
              caption={joinDetails(formatSize(placed.part, view.material.unit), getLayoutTitle([view]))}
              isChecked={isSpoiled}
              onPress={() => runTask((workshop) => setPartSpoiled(workshop, request))}
            />
          );
        }}
      />
    </ScreenFrame>
  );
}
