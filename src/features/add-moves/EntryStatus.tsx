import { canAddMoves } from '../../domain/game/addMoves';
import { buildTimeline } from '../../domain/game/timeline';
import { describeOutcome } from '../../reports/gameDescriptions';
import { usePlayerLabels, useTextContext } from '../../ui/charts/useGameText';
import { Button } from '../../ui/primitives/Button';
import { Notice } from '../../ui/primitives/Notice';
import { NextMovePrompt } from './NextMovePrompt';
import type { MoveEntry } from './useMoveEntry';

/** Says what to do next: retry a save, settle the result, enter a move, or nothing. */
export function EntryStatus({ moveEntry }: { moveEntry: MoveEntry }) {
  const context = useTextContext();
  const { t } = context;
  const { game, boardOutcome } = moveEntry;
  const names = usePlayerLabels(game);

  if (moveEntry.hasSaveFailed) {
    return (
      <Notice tone="error" title={t('common.saveFailed')}>
        <Button label={t('common.retry')} onPress={moveEntry.retrySave} />
      </Notice>
    );
  }
  if (boardOutcome !== null) {
    const title = describeOutcome(context, boardOutcome);
    if (boardOutcome.result === game.result && boardOutcome.termination === game.termination) {
      return <Notice tone="success" title={t('addMoves.complete')} message={title} />;
    }
    const message = t('addMoves.savedOutcome', { outcome: describeOutcome(context, game) });
    return (
      <Notice tone="warning" title={title} message={message}>
        <Button label={t('addMoves.updateResult')} onPress={moveEntry.applyBoardOutcome} />
      </Notice>
    );
  }

  const timeline = buildTimeline(game);
  const entry = timeline[game.sanMoves.length];
  if (entry) {
    return <NextMovePrompt entry={entry} name={names[entry.side]} plyCount={timeline.length} />;
  }
  if (moveEntry.wasMoveRejected) {
    return (
      <Notice tone="warning" title={t('addMoves.noPress')} message={t('addMoves.finalMove')} />
    );
  }
  return canAddMoves(game) ? (
    <Notice tone="info" title={t('addMoves.enterMate')} />
  ) : (
    <Notice tone="success" title={t('addMoves.complete')} message={t('addMoves.replayReady')} />
  );
}
