import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommand } from '@/hooks/use-command';
import { formatSize } from '@/lib/length/format-length';
import { UNPLACED_REASON_LABELS } from '@/lib/text/labels';
import { formatCount } from '@/lib/text/phrases';
import { sumBy } from '@/model/collections';
import type { Plan } from '@/model/plan';
import type { UnplacedAdvice } from '@/workflows/plans/load-plans';
import { updatePart } from '@/workflows/projects/edit-parts';

import { Button, ButtonRow } from '../ui/button';
import { Chip, ChipGroup } from '../ui/chip';
import { ExpandableRows } from '../ui/expandable-rows';
import { ItemRow } from '../ui/item-row';
import { Section } from '../ui/section';
import { Caption, Text } from '../ui/text';

interface PlanProps {
  plan: Plan;
  onReplan: () => void;
}

function Fixes({ plan, entry, onReplan }: PlanProps & { entry: UnplacedAdvice }): ReactElement | null {
  const { part, reason, fitsWithoutTrim } = entry;
  const { runTask } = useCommand();
  if (reason === 'no_stock' || reason === 'not_enough_stock') return null;

  function unlockGrain(): void {
    runTask(async (workshop) => {
      await updatePart(workshop, { partId: part.id, changes: { grainLocked: false } });
      onReplan();
    });
  }
  return (
    <ChipGroup>
      {reason === 'grain_conflict' && <Chip label="Unlock grain and plan again" isHighlighted onPress={unlockGrain} />}
      {fitsWithoutTrim && (
        <Chip
          label="Change the trim"
          isHighlighted
          onPress={() => router.navigate(`/materials/${plan.snapshot.material.id}`)}
        />
      )}
      <Chip label="Edit part" onPress={() => router.navigate(`/parts/${part.id}`)} />
    </ChipGroup>
  );
}

/** Each unplaced part with its reason. While the plan is current, also the numbers behind it and the fixes. */
export function UnplacedSection({
  plan,
  advice,
  onReplan,
}: PlanProps & { advice: UnplacedAdvice[] }): ReactElement | null {
  if (advice.length === 0) return null;
  const { material } = plan.snapshot;
  const isCurrent = advice[0].explanation !== null;
  const pieceCount = sumBy(advice, ({ count }) => count);
  return (
    <Section title="Unplaced parts" caption={`${formatCount(pieceCount, 'piece')} can’t be cut from your stock`}>
      {isCurrent && (
        <ButtonRow>
          <Button
            label="Add stock"
            icon="add"
            variant="secondary"
            onPress={() => router.navigate(`/stock/new?materialId=${material.id}`)}
          />
          <Button
            label="What to buy"
            icon="cart-outline"
            onPress={() => router.navigate(`/projects/${plan.projectId}/buy`)}
          />
        </ButtonRow>
      )}
      <ExpandableRows
        items={advice}
        initialCount={3}
        renderItem={(entry) => (
          <ItemRow
            key={entry.part.id}
            title={`${entry.count} × ${entry.part.label}`}
            caption={formatSize(entry.part, material.unit)}
          >
            <Text variant="label" color="danger">
              {UNPLACED_REASON_LABELS[entry.reason]}
            </Text>
            {isCurrent && <Caption color="text">{entry.explanation}</Caption>}
            {isCurrent && <Fixes plan={plan} entry={entry} onReplan={onReplan} />}
          </ItemRow>
        )}
      />
    </Section>
  );
}
