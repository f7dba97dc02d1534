import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSizeFormatter } from '@/hooks/use-settings';
import { createThemedStyles } from '@/hooks/use-theme';
import { UNIT_SIZES } from '@/lib/length/written-unit';
import { joinDetails } from '@/lib/text/phrases';
import type { StockKind } from '@/model/enums';
import type { InventoryLine } from '@/workflows/stock/list-inventory';

import { PiecePicture } from '../diagram/piece-picture';
import { Tile } from '../ui/icon';
import { ItemRow } from '../ui/item-row';
import { Text } from '../ui/text';
import { getStockBadge } from './stock-status';

const PICTURE_FRAME = { width: 68, height: 44 };
/** The length that spans a picture, so that all pieces of a kind are to one scale. */
const REFERENCE_MILLIMETRES: Record<StockKind, number> = { sheet: 2440, linear: 6000 };

export function InventoryRow({ line }: { line: InventoryLine }): ReactElement {
  const { piece, quantity, material, reservedForName } = line;
  const styles = useStyles();
  const formatSize = useSizeFormatter();
  const status = getStockBadge(piece);
  const referenceLength = (REFERENCE_MILLIMETRES[material.kind] * UNIT_SIZES.mm) / UNIT_SIZES[material.unit];
  return (
    <ItemRow
      leading={
        <View style={styles.backdrop}>
          <PiecePicture
            size={piece}
            hasGrain={piece.grain === 'along_length'}
            frame={PICTURE_FRAME}
            referenceLength={referenceLength}
          />
        </View>
      }
      title={formatSize(piece, material.unit)}
      caption={joinDetails(material.name, piece.location)}
      trailing={piece.code ? <Tile text={piece.code} /> : <Text variant="strong">× {quantity}</Text>}
      onPress={() => router.navigate(`/stock/${piece.id}`)}
    >
      {status.tone !== 'success' && (
        <Text variant="label" color={status.tone}>
          {reservedForName ? `Reserved for ${reservedForName}` : status.label}
        </Text>
      )}
    </ItemRow>
  );
}

const useStyles = createThemedStyles(({ inset }) => ({
  backdrop: { borderRadius: 4, backgroundColor: inset },
}));
