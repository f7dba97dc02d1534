import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import type { Material } from '@/model/material';
import type { PartShape } from '@/planner/types';
import { usePiecesForSizeQuery } from '@/store/api';

import { PiecePicture } from '../diagram/piece-picture';
import { SizeRow } from '../forms/length-row';
import { useTypedSize } from '../forms/use-size-form';
import { MaterialPicker } from '../materials/material-picker';
import { Screen } from '../nav/screen';
import { GrainLockRow, type PartValues, usePartForm } from '../parts/part-fields';
import { Badge } from '../ui/badge';
import { Card, RowGroup } from '../ui/card';
import { ItemRow } from '../ui/item-row';
import { Notice } from '../ui/notice';
import { QueryFallback } from '../ui/query-fallback';
import { Section } from '../ui/section';
import { Caption } from '../ui/text';
import { describeNearMiss, describeSuggestedPiece } from './describe-suggestion';
import { getPieceName } from './stock-status';
import { useMaterialChoice } from './use-material-choice';

function FittingPieces({ material, part }: { material: Material; part: PartShape }): ReactElement {
  const query = usePiecesForSizeQuery({ materialId: material.id, part });
  if (!query.data || query.error) return <QueryFallback query={query} />;

  const { fits, nearMiss } = query.data;
  if (fits.length === 0) {
    return (
      <Notice
        tone="warning"
        title="No free piece holds this"
        message={
          nearMiss ? `${describeNearMiss(nearMiss, material.unit)}.` : `You have no ${material.name} that large.`
        }
        action={
          nearMiss !== null && {
            label: 'Look at it',
            onPress: () => router.navigate(`/stock/${nearMiss.piece.stock.id}`),
          }
        }
      />
    );
  }
  return (
    <Section title="Pieces that hold it" caption="Smallest first">
      <RowGroup>
        {fits.map((fit) => (
          <ItemRow
            key={fit.stock.id}
            leading={<PiecePicture size={fit.stock} hasGrain={fit.stock.grain === 'along_length'} />}
            title={getPieceName(fit.stock, material.kind)}
            caption={describeSuggestedPiece(fit, material.unit)}
            trailing={fit.needsNoCut ? <Badge label="No cut" tone="success" /> : undefined}
            onPress={() => router.navigate(`/stock/${fit.stock.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function SearchResults({ material }: { material: Material }): ReactElement {
  const size = useTypedSize(material);
  const grainLocked = useWatch<PartValues, 'grainLocked'>({ name: 'grainLocked' });
  if (!size) return <Caption isCentered>Type a size to see the smallest pieces that hold it.</Caption>;
  return <FittingPieces material={material} part={{ ...size, grainLocked }} />;
}

function SizeSearch({ material }: { material: Material }): ReactElement {
  const form = usePartForm(material);
  return (
    <FormProvider {...form}>
      <Card>
        <SizeRow sizeSystem={material} purpose="part" />
        {material.kind === 'sheet' && <GrainLockRow material={material} />}
      </Card>
      <SearchResults material={material} />
    </FormProvider>
  );
}

export function FindPieceScreen({ materials }: { materials: Material[] }): ReactElement {
  const [material, setMaterial] = useMaterialChoice(materials);
  return (
    <Screen title="Find a piece" hasFields caption="Have I a piece for this?">
      <Card>
        <MaterialPicker materialId={material?.id ?? null} onChange={setMaterial} />
      </Card>
      {material && <SizeSearch key={material.id} material={material} />}
    </Screen>
  );
}
