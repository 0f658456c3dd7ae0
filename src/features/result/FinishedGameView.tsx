import type { LiveGame } from '../../domain/live-game/liveGame';
import { QueryContent } from '../../ui/screen/QueryContent';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { GameCard } from './GameCard';
import { MatchScore } from './MatchScore';
import { ResultActions } from './ResultActions';
import { ResultSummary } from './ResultSummary';
import { SaveFailedNotice, SaveStatusLabel } from './SaveStatusViews';
import { TimeCards } from './TimeCards';
import { useResult } from './useResult';

export function FinishedGameView({ finishedGame }: { finishedGame: LiveGame }) {
  const { recordQuery, saveStatus, ...actions } = useResult(finishedGame.id);
  const game = recordQuery.data?.game;
  const hasSaveFailed = saveStatus === 'failed';
  return (
    <Screen
      header={
        <StackHeader leaveAction="close">
          {game && <SaveStatusLabel saveStatus={saveStatus} />}
        </StackHeader>
      }
      footer={
        game && (
          <ResultActions
            canReview={!hasSaveFailed}
            onRematch={() => actions.startRematch(game)}
            onReview={actions.openGameDetail}
            onTakeBack={() => actions.takeBackEnding(game)}
          />
        )
      }
    >
      {hasSaveFailed && <SaveFailedNotice onRetry={actions.retrySave} />}
      <QueryContent query={recordQuery}>
        {(record) =>
          record && (
            <>
              <ResultSummary game={record.game} />
              <MatchScore finishedGame={finishedGame} game={record.game} />
              <GameCard
                record={record}
                hasSaveFailed={hasSaveFailed}
                onEdit={(changes) => actions.editGame(record, changes)}
                onAddMoves={actions.openAddMoves}
              />
              <TimeCards game={record.game} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
