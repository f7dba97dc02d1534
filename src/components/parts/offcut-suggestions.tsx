import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { showErrorToast, showToast } from '@/hooks/toast';
import { useCommand } from '@/hooks/use-command';
import { useWhileFocused } from '@/hooks/use-while-focused';
import { formatSize } from '@/lib/length/format-length';
import { formatCount, formatInteger } from '@/lib/text/phrases';
import type { Unit } from '@/model/enums';
import type { Part, PartInput } from '@/model/project';
import type { NearMiss } from '@/planner/offcuts/match-pieces';
import { useOffcutSuggestionsQuery } from '@/store/api';
import { updatePart } from '@/workflows/projects/edit-parts';
import type { PartSuggestions, SuggestedPiece } from '@/workflows/suggestions';

import { describeNearMiss, describeSuggestedPiece } from '../stock/describe-suggestion';
import type { Action } from '../ui/button';
import { Chip, ChipGroup } from '../ui/chip';
import { ExpandableRows } from '../ui/expandable-rows';
import { Tile } from '../ui/icon';
import { ItemRow } from '../ui/item-row';
import { Section } from '../ui/section';
import { Caption } from '../ui/text';

function NearMissRow({
  part,
  nearMiss,
  unit,
}: {
  part: Part;
  nearMiss: NearMiss<SuggestedPiece>;
  unit: Unit;
}): ReactElement {
  const { runTask } = useCommand();
  const { stock, reservedForName } = nearMiss.piece;

  function changePart(changes: Partial<PartInput>): void {
    runTask(async (workshop) => {
      await updatePart(workshop, { partId: part.id, changes });
      showToast(`Changed ${part.label}`, {
        onUndo: () => updatePart(workshop, { partId: part.id, changes: part }).catch(showErrorToast),
      });
    });
  }

  function getFix(): Action {
    if (nearMiss.type === 'too_small') {
      const size = {
        length: part.length - nearMiss.shortfall.length,
        width: part.width && part.width - nearMiss.shortfall.width,
      };
      return { label: `Make it ${formatSize(size, unit)}`, onPress: () => changePart(size) };
    }
    if (nearMiss.type === 'grain_locked')
      return { label: 'Unlock grain', onPress: () => changePart({ grainLocked: false }) };
    return { label: `Open ${reservedForName}`, onPress: () => router.push(`/projects/${stock.reservedForProjectId}`) };
  }

  return (
    <ItemRow
      leading={<Tile text={stock.code} tone="warning" />}
      title={`${part.label}: ${describeNearMiss(nearMiss, unit)}`}
      caption={describeSuggestedPiece(nearMiss.piece, unit)}
    >
      <ChipGroup>
        <Chip {...getFix()} isHighlighted />
      </ChipGroup>
    </ItemRow>
  );
}

function SuggestionRow({ suggestion, unit }: { suggestion: PartSuggestions; unit: Unit }): ReactElement {
  const { part, fits, fitCount, nearMiss } = suggestion;
  if (nearMiss) return <NearMissRow part={part} nearMiss={nearMiss} unit={unit} />;

  const [best, ...others] = fits;
  const unlistedCount = fitCount - fits.length;
  return (
    <ItemRow
      leading={<Tile text={best.stock.code} tone="success" />}
      title={`${part.label} fits ${best.stock.code}${best.needsNoCut ? ' with no cut' : ''}`}
      caption={describeSuggestedPiece(best, unit)}
      onPress={() => router.navigate(`/stock/${best.stock.id}`)}
    >
      {others.length > 0 && (
        <Caption>
          Also fits {others.map(({ stock }) => stock.code).join(', ')}
          {unlistedCount > 0 && ` and ${formatInteger(unlistedCount)} more`}
        </Caption>
      )}
    </ItemRow>
  );
}

/** Which of a project's parts fit which offcuts. It shows nothing until there is something to say. */
export function OffcutSuggestions({ projectId, unit }: { projectId: string; unit: Unit }): ReactElement | null {
  const { data: suggestions } = useOffcutSuggestionsQuery(useWhileFocused(projectId));
  if (!suggestions?.length) return null;

  const fittingCount = suggestions.filter(({ fitCount }) => fitCount > 0).length;
  return (
    <Section
      title="From your rack"
      caption={
        fittingCount > 0
          ? `You have an offcut for ${formatCount(fittingCount, 'part')}`
          : 'No offcut fits, but these come close'
      }
    >
      <ExpandableRows
        items={suggestions}
        initialCount={2}
        renderItem={(suggestion) => <SuggestionRow key={suggestion.part.id} suggestion={suggestion} unit={unit} />}
      />
    </Section>
  );
}
