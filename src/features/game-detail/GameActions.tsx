import ExternalLink from 'lucide-react-native/icons/external-link';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { canAddMoves } from '../../domain/game/addMoves';
import type { Game } from '../../domain/game/game';
import { Button } from '../../ui/primitives/Button';
import { ButtonRow } from '../../ui/primitives/ButtonRow';

interface GameActionsProps {
  game: Game;
  isSharing: boolean;
  onReplay: () => void;
  onAddMoves: () => void;
  onShare: () => void;
  onAnalyze: () => void;
}

export function GameActions({
  game,
  isSharing,
  onReplay,
  onAddMoves,
  onShare,
  onAnalyze,
}: GameActionsProps) {
  const { t } = useTranslation();
  const hasMoves = game.sanMoves.length > 0;
  return (
    <ButtonRow>
      {hasMoves && <Button label={t('replay.title')} icon={Play} isIconFilled onPress={onReplay} />}
      {!hasMoves && canAddMoves(game) && (
        <Button label={t('addMoves.title')} icon={Plus} onPress={onAddMoves} />
      )}
      <Button
        label={t('report.share')}
        accessibilityLabel={t('report.shareReport')}
        icon={Share}
        variant="secondary"
        isBusy={isSharing}
        onPress={onShare}
      />
      {hasMoves && (
        <Button
          label={t('analysis.analyze')}
          accessibilityLabel={t('analysis.title')}
          icon={ExternalLink}
          variant="secondary"
          onPress={onAnalyze}
        />
      )}
    </ButtonRow>
  );
}
