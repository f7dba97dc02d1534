import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatSize } from '@/lib/length/format-length';
import { formatDate } from '@/lib/text/dates';
import { joinDetails } from '@/lib/text/phrases';
import type { LineageEntry } from '@/workflows/stock/lineage';
import type { StockDetail } from '@/workflows/stock/load-stock-detail';

import { KIND_ICONS } from '../materials/describe-material';
import { IconButton } from '../ui/button';
import { ExpandableRows } from '../ui/expandable-rows';
import { Icon } from '../ui/icon';
import { ItemRow } from '../ui/item-row';
import { Section } from '../ui/section';
import { Caption } from '../ui/text';
import { describeSource } from './describe-suggestion';
import { getPieceName, getStockBadge } from './stock-status';

const MAX_INDENT_DEPTH = 4;

function LineageRow({
  entry: { piece, depth, source },
  detail,
}: {
  entry: LineageEntry;
  detail: StockDetail;
}): ReactElement {
  const { kind, unit } = detail.material;
  const isCurrent = piece.id === detail.piece.id;
  const date = formatDate(piece.createdAt);
  return (
    <ItemRow
      leading={
        <View style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * SPACING.sm }}>
          <Icon name={depth === 0 ? KIND_ICONS[kind] : 'return-down-forward'} color={isCurrent ? 'brand' : 'neutral'} />
        </View>
      }
      title={`${getPieceName(piece, kind)}${isCurrent ? ' (this piece)' : ''}`}
      caption={joinDetails(formatSize(piece, unit), getStockBadge(piece).label)}
      onPress={isCurrent ? undefined : () => router.push(`/stock/${piece.id}`)}
      accessory={
        source && (
          <IconButton
            label={`Open the session that made ${piece.code}`}
            icon="cut-outline"
            onPress={() => router.navigate(`/sessions/${source.sessionId}`)}
          />
        )
      }
    >
      <Caption>{source ? `From the session for ${describeSource(source)}, ${date}` : `Added ${date}`}</Caption>
    </ItemRow>
  );
}

export function LineageSection({ detail }: { detail: StockDetail }): ReactElement {
  return (
    <Section title="Lineage">
      <ExpandableRows
        items={detail.lineage}
        initialCount={8}
        renderItem={(entry) => <LineageRow key={entry.piece.id} entry={entry} detail={detail} />}
      />
    </Section>
  );
}
