import ExternalLink from 'lucide-react-native/icons/external-link';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canAddMoves } from '../../domain/game/addMoves';
import type { Game } from '../../domain/game/game';
import { Button } from '../../ui/primitives/Button';
import { SPACING } from '../../ui/theme/tokens';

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
    <View style={styles.row}>
      {hasMoves && (
        <Button
          label={t('replay.title')}
          icon={Play}
          isIconFilled
          onPress={onReplay}
          style={styles.button}
        />
      )}
      {!hasMoves && canAddMoves(game) && (
        <Button
          label={t('addMoves.title')}
          icon={Plus}
          onPress={onAddMoves}
          style={styles.button}
        />
      )}
      {/* These wrap together, which leaves the first line to the main action. */}
      <View style={[styles.row, styles.group, { flexGrow: hasMoves ? 2 : 1 }]}>
        <Button
          label={t('report.share')}
          accessibilityLabel={t('report.shareReport')}
          icon={Share}
          variant="secondary"
          isBusy={isSharing}
          onPress={onShare}
          style={styles.button}
        />
        {hasMoves && (
          <Button
            label={t('analysis.analyze')}
            accessibilityLabel={t('analysis.title')}
            icon={ExternalLink}
            variant="secondary"
            onPress={onAnalyze}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  group: { maxWidth: '100%' },
  button: { flexGrow: 1 },
});
