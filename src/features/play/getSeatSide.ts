import { getOpponent, type Side } from '../../domain/game/side';
import type { LiveGame } from '../../domain/live-game/liveGame';
import type { Seat } from './layout/playLayout';

export function getSeatSide({ nearSide }: LiveGame, seat: Seat): Side {
  return seat === 'near' ? nearSide : getOpponent(nearSide);
}
