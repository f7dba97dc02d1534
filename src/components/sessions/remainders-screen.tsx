import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { useCommand } from '@/hooks/use-command';
import { useSettings } from '@/hooks/use-settings';
import { type CutStock, listCutStock, type SessionOutcome } from '@/lib/plan/remainders';
import { formatCount } from '@/lib/text/phrases';
import { toggleMember } from '@/model/collections';
import { MAX_NAME_LENGTH } from '@/model/limits';
import type { WorkflowContext } from '@/workflows/context';
import { deleteProject } from '@/workflows/projects/delete-project';
import { endSession } from '@/workflows/sessions/end-session';

import { goBack, goToProjects } from '../nav/go-back';
import { VirtualCardList } from '../nav/screen';
import { ScreenFrame } from '../nav/screen-frame';
import { Button, ButtonRow } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { CutStockCard } from './cut-stock-card';
import type { SessionProps } from './session-loader';
import { useStepCommands } from './step-controls';

const WORDING = {
  complete: { title: 'Remainders', button: 'Confirm' },
  abandon: { title: 'Abandon cutting', button: 'Abandon' },
  delete: { title: 'Delete project', button: 'Delete' },
};

function getIntroduction(outcome: SessionOutcome, cutStock: CutStock[]): string {
  if (cutStock.length === 0) return 'Nothing is cut yet, so all of the reserved stock is released.';
  const situation = outcome === 'completed' ? 'Every cut is done.' : 'Uncut stock goes back to your inventory.';
  const hasRemainders = cutStock.some(({ options }) => options.length > 0);
  return `${situation} ${hasRemainders ? 'Tick the leftovers worth keeping.' : 'Nothing is left over.'}`;
}

export function RemaindersScreen({
  session,
  views,
  purpose,
}: SessionProps & { purpose: keyof typeof WORDING }): ReactElement {
  const { title, button } = WORDING[purpose];
  const isCompleting = purpose === 'complete';
  const outcome = isCompleting ? 'completed' : 'abandoned';
  const cutStock = useMemo(() => listCutStock(views, session, outcome), [views, session, outcome]);
  const { runTask } = useCommand();
  const { isBusy, undoLastStep } = useStepCommands(session);
  const [location, setLocation] = useState(useSettings().lastLocation);
  const [wholeStockIds, setWholeStockIds] = useState<string[]>([]);
  const [toggledKeys, setToggledKeys] = useState<string[]>([]);
  const stockWithRemainders = cutStock.filter(({ options }) => options.length > 0);
  const keptKeys = stockWithRemainders
    .filter(({ view }) => !wholeStockIds.includes(view.stock.id))
    .flatMap(({ options }) => options)
    .filter(({ key, isKeptByDefault }) => isKeptByDefault !== toggledKeys.includes(key))
    .map(({ key }) => key);

  async function confirmChoice(workshop: WorkflowContext): Promise<void> {
    const choice = { expectedStep: session.currentStep, keptKeys, wholeStockIds, location: location.trim() };
    if (purpose === 'delete') {
      await deleteProject(workshop, { projectId: session.projectId, remainderChoice: choice });
      goToProjects();
    } else {
      await endSession(workshop, { sessionId: session.id, outcome, choice });
      if (!isCompleting) goBack();
    }
  }

  const header = (
    <Card>
      <Text color="neutral">{getIntroduction(outcome, cutStock)}</Text>
      {stockWithRemainders.length > 0 && (
        <TextField
          label="Where you will store them"
          placeholder="e.g. Left rack"
          maxLength={MAX_NAME_LENGTH}
          value={location}
          onChangeText={setLocation}
        />
      )}
      {isCompleting && (
        <ButtonRow>
          {session.currentStep > 1 && (
            <Button label="Undo last step" variant="secondary" isBusy={isBusy} onPress={undoLastStep} />
          )}
          <Button
            label={`Spoiled parts (${session.spoiledParts.length})`}
            variant="secondary"
            onPress={() => router.navigate(`/sessions/${session.id}/spoiled`)}
          />
        </ButtonRow>
      )}
    </Card>
  );
  const abandonAction = { label: 'Abandon', onPress: () => router.navigate(`/sessions/${session.id}/abandon`) };

  return (
    <ScreenFrame
      title={title}
      caption={session.projectName}
      // A plan with no cuts has no step to go back to, so this is its only way out.
      headerAction={isCompleting && session.currentStep === 1 ? abandonAction : undefined}
      footer={
        <Button
          label={keptKeys.length > 0 ? `${button} and keep ${formatCount(keptKeys.length, 'offcut')}` : button}
          variant={isCompleting ? 'primary' : 'danger'}
          isLarge
          isBusy={isBusy}
          onPress={() => runTask(confirmChoice)}
        />
      }
    >
      <VirtualCardList
        hasFields
        items={isCompleting ? stockWithRemainders : cutStock}
        keyExtractor={({ view }) => view.layout.id}
        header={header}
        renderItem={(item) => {
          const { id } = item.view.stock;
          const consumption = {
            isCut: !wholeStockIds.includes(id),
            onToggle: () => setWholeStockIds(toggleMember(wholeStockIds, id)),
          };
          return (
            <CutStockCard
              cutStock={item}
              keptKeys={keptKeys}
              onToggleKept={(key) => setToggledKeys(toggleMember(toggledKeys, key))}
              consumption={isCompleting ? undefined : consumption}
            />
          );
        }}
      />
    </ScreenFrame>
  );
}
