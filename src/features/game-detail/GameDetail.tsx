import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import type { GameRecord } from '../../domain/game/gameRecord';
import { useFormatters } from '../../i18n/useFormatters';
import { BudgetResultsCard } from '../../ui/coaching/BudgetResultsCard';
import { IconButton } from '../../ui/primitives/IconButton';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { GameActions } from './GameActions';
import { GameCharts } from './GameCharts';
import { GameHeader } from './GameHeader';
import { LongestThinkCards } from './LongestThinkCards';
import { MissingDataCard } from './MissingDataCard';
import { NoteCard } from './NoteCard';
import { GameSheets } from './sheets/GameSheets';
import { StatsCard } from './StatsCard';
import { useGameDetail } from './useGameDetail';
import { VerdictCard } from './VerdictCard';

export function GameDetail({ record }: { record: GameRecord }) {
  const { game } = record;
  const { t } = useTranslation();
  const { formatGameStart } = useFormatters();
  const detail = useGameDetail(record);
  const { names, coaching, changeSheet } = detail;
  const header = (
    <StackHeader title={formatGameStart(game.startedAt)}>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => changeSheet('menu')} />
    </StackHeader>
  );
  return (
    <>
      <Screen header={header}>
        <GameHeader
          record={record}
          names={names}
          verdicts={coaching.verdicts}
          hasLockedVerdict={coaching.hasLockedVerdict}
        />
        <GameActions
          game={game}
          isSharing={detail.isSharing}
          onReplay={detail.openReplay}
          onAddMoves={detail.openAddMoves}
          onShare={detail.shareGameReport}
          onAnalyze={detail.requestAnalysis}
        />
        <MissingDataCard
          game={game}
          onAddMoves={detail.openAddMoves}
          onChooseControl={() => changeSheet('control')}
        />
        <StatsCard game={game} names={names} />
        <GameCharts game={game} markers={coaching.markers} onOpenPly={detail.openPly} />
        <VerdictCard verdicts={coaching.verdicts} names={names} />
        <BudgetResultsCard game={game} budgets={coaching.budgets} />
        <LongestThinkCards game={game} names={names} onOpenPly={detail.openPly} />
        <NoteCard note={game.note} onEdit={() => changeSheet('note')} />
      </Screen>
      <GameSheets
        record={record}
        sheetName={detail.sheetName}
        onChangeSheet={changeSheet}
        onEditMoves={detail.openAddMoves}
      />
    </>
  );
}
