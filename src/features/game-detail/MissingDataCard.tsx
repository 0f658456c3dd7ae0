import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Timer from 'lucide-react-native/icons/timer';

import { canAddMoves, countMissingMoves } from '../../domain/game/addMoves';
import { hasClockReadings } from '../../domain/game/clockCurve';
import type { Game } from '../../domain/game/game';
import { describeRecordedMoves } from '../../reports/gameDescriptions';
import { useTextContext } from '../../ui/charts/useGameText';
import { ListCard } from '../../ui/primitives/Card';
import { ListRow } from '../../ui/primitives/ListRow';

interface MissingDataCardProps {
  game: Game;
  onAddMoves: () => void;
  onChooseControl: () => void;
}

/** Offers to complete a partly recorded game, or an imported game whose readings lack a control. */
export function MissingDataCard({ game, onAddMoves, onChooseControl }: MissingDataCardProps) {
  const context = useTextContext();
  const { t } = context;
  if (game.sanMoves.length > 0 && canAddMoves(game)) {
    const subtitle =
      countMissingMoves(game) > 0 ? describeRecordedMoves(context, game) : t('addMoves.enterMate');
    return (
      <ListCard>
        <ListRow
          title={t('addMoves.title')}
          titleVariant="bodyStrong"
          subtitle={subtitle}
          icon={CirclePlus}
          onPress={onAddMoves}
        />
      </ListCard>
    );
  }
  if (game.controlSnapshot === null && hasClockReadings(game)) {
    return (
      <ListCard>
        <ListRow
          title={t('pgn.control.title')}
          titleVariant="bodyStrong"
          subtitle={t('gameDetail.controlNeeded')}
          icon={Timer}
          onPress={onChooseControl}
        />
      </ListCard>
    );
  }
  return null;
}
