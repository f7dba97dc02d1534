import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCardWidth } from '@/hooks/use-card-width';
import { useCommand } from '@/hooks/use-command';
import { useSizeFormatter } from '@/hooks/use-settings';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { confirmPieceChecked } from '@/workflows/stock/correct-piece';
import type { StockDetail } from '@/workflows/stock/load-stock-detail';

import { PiecePicture } from '../diagram/piece-picture';
import { RecordHistory } from '../history/record-history';
import { Screen } from '../nav/screen';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { ExpandableRows } from '../ui/expandable-rows';
import { ItemRow } from '../ui/item-row';
import { Flexible, Row } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Caption, Text } from '../ui/text';
import { LineageSection } from './lineage-section';
import { PieceActions } from './piece-actions';
import { getPieceName, getStockBadge } from './stock-status';

export function StockDetailScreen({ detail }: { detail: StockDetail }): ReactElement {
  const { piece, quantity, material, reservedFor, lineage, possibleYields } = detail;
  const { runTask } = useCommand();
  const formatSize = useSizeFormatter();
  const frame = { width: useCardWidth(), height: material.kind === 'sheet' ? 110 : 24 };
  const hasGrain = piece.grain === 'along_length';

  return (
    <Screen title={getPieceName(piece, material.kind)} caption={material.name}>
      <Card>
        <PiecePicture size={piece} hasGrain={hasGrain} frame={frame} />
        <Row>
          <Flexible>
            <Text variant="figure">{formatSize(piece, material.unit)}</Text>
            <Caption>
              {joinDetails(formatCount(quantity, 'piece'), hasGrain && 'grain along the length', piece.location)}
            </Caption>
          </Flexible>
          <Badge {...getStockBadge(piece)} />
        </Row>
      </Card>
      {piece.needsCheck && (
        <Notice
          tone="warning"
          title="Compare this with your rack"
          message="A merged backup disagrees about how this piece, or the one it came from, was cut. New plans leave it out until you have checked."
          action={{
            label: 'The record is right',
            onPress: () => runTask((workshop) => confirmPieceChecked(workshop, piece.id)),
          }}
        />
      )}
      {reservedFor && (
        <Notice
          tone="warning"
          icon="bookmark-outline"
          message={`Reserved for ${reservedFor.name}.`}
          action={{ label: 'Open the project', onPress: () => router.navigate(`/projects/${reservedFor.id}`) }}
        />
      )}
      {possibleYields.length > 0 && (
        <Section title="Could yield" caption="Parts of your open projects that fit it">
          <ExpandableRows
            items={possibleYields}
            initialCount={3}
            renderItem={({ part, projectName }) => (
              <ItemRow
                key={part.id}
                leading={<PiecePicture size={part} hasGrain={part.grainLocked} />}
                title={part.label}
                caption={joinDetails(formatSize(part, material.unit), projectName)}
                onPress={() => router.navigate(`/projects/${part.projectId}`)}
              />
            )}
          />
        </Section>
      )}
      {(piece.origin === 'offcut' || lineage.length > 1) && <LineageSection detail={detail} />}
      {piece.status !== 'consumed' && !piece.discardedAt && <PieceActions detail={detail} />}
      <RecordHistory entityId={piece.batchId} />
    </Screen>
  );
}
