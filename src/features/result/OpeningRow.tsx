import { View } from 'react-native';

import type { Opening } from '../../domain/openings/findOpening';
import { useFormatters } from '../../i18n/useFormatters';
import { BoardThumbnail } from '../../ui/board/BoardThumbnail';
import { AppText } from '../../ui/primitives/AppText';
import { TILE_SIZE, TileRow } from './TileRow';

export function OpeningRow({ opening }: { opening: Opening }) {
  const { joinDetails } = useFormatters();
  return (
    <View accessible>
      <TileRow
        tile={<BoardThumbnail fen={opening.positionKey} size={TILE_SIZE} />}
        subtitle={joinDetails([opening.variation, opening.eco])}
      >
        <AppText variant="bodyStrong">{opening.family}</AppText>
      </TileRow>
    </View>
  );
}
