import { buildTimeline } from '../../domain/game/timeline';
import { describeOutcome } from '../../reports/gameDescriptions';
import { usePlayerLabels, useTextContext } from '../../ui/charts/useGameText';
import { Notice } from '../../ui/primitives/Notice';
import { NextMovePrompt } from './NextMovePrompt';
import type { MoveEntry } from './useMoveEntry';

/** Says what to do next: retry a save, settle the result, enter a move, or nothing. */
export function EntryStatus({ moveEntry }: { moveEntry: MoveEntry }) {
  const context = useTextContext();
  const { t } = context;
  const { game, boardOutcome, status } = moveEntry;
  const names = usePlayerLabels(game);
  const timeline = buildTimeline(game);
  const entry = timeline[game.sanMoves.length];

  if (moveEntry.hasSaveFailed) {
    return <Notice tone="error" title={t('common.saveFailed')} />;
  }
  if (moveEntry.wasMoveRejected) {
    return (
      <Notice tone="warning" title={t('addMoves.noPress')} message={t('addMoves.finalMove')} />
    );
  }
  switch (status) {
    case 'movesMissing':
      return (
        entry && (
          <NextMovePrompt entry={entry} name={names[entry.side]} plyCount={timeline.length} />
        )
      );
    case 'mateMissing':
      return <Notice tone="info" title={t('addMoves.enterMate')} />;
    case 'outcomeDiffers':
      return (
        boardOutcome && (
          <Notice
            tone="warning"
            title={describeOutcome(context, boardOutcome)}
            message={t('addMoves.savedOutcome', { outcome: describeOutcome(context, game) })}
          />
        )
      );
    case 'complete':
      return (
        <Notice tone="success" title={t('addMoves.complete')} message={t('addMoves.replayReady')} />
      );
  }
}
