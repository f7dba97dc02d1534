import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommand } from '@/hooks/use-command';
import { useSizeFormatter } from '@/hooks/use-settings';
import { joinDetails } from '@/lib/text/phrases';
import type { Unit } from '@/model/enums';
import type { Part } from '@/model/project';
import { movePart } from '@/workflows/projects/edit-parts';

import { PiecePicture } from '../diagram/piece-picture';
import { IconButton } from '../ui/button';
import { ItemRow } from '../ui/item-row';
import { Text } from '../ui/text';

interface PartRowProps {
  part: Part;
  unit: Unit;
  index: number;
  partCount: number;
  /** The longest part's length, so that bars are drawn to one scale. */
  longestLength: number;
  mode: 'read' | 'edit' | 'reorder';
}

function ReorderButtons({ part, index, partCount }: PartRowProps): ReactElement {
  const { runTask } = useCommand();
  const moveToIndex = (newIndex: number): void =>
    runTask((workshop) => movePart(workshop, { partId: part.id, index: newIndex }));
  return (
    <>
      <IconButton
        label={`Move ${part.label} up`}
        icon="arrow-up"
        isDisabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <IconButton
        label={`Move ${part.label} down`}
        icon="arrow-down"
        isDisabled={index === partCount - 1}
        onPress={() => moveToIndex(index + 1)}
      />
    </>
  );
}

export function PartRow(props: PartRowProps): ReactElement {
  const { part, unit, mode, longestLength } = props;
  const formatSize = useSizeFormatter();
  return (
    <ItemRow
      leading={
        <PiecePicture
          size={part}
          hasGrain={part.grainLocked}
          referenceLength={part.width === null ? longestLength : 0}
        />
      }
      title={part.label}
      caption={joinDetails(formatSize(part, unit), part.grainLocked && 'grain locked')}
      trailing={mode !== 'reorder' && <Text variant="strong">× {part.quantity}</Text>}
      accessory={mode === 'reorder' && <ReorderButtons {...props} />}
      onPress={mode === 'edit' ? () => router.navigate(`/parts/${part.id}`) : undefined}
    />
  );
}
