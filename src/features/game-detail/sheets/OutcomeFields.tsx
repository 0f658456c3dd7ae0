import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { changeResult, listTerminations } from '../../../domain/game/editOutcome';
import type { Game, GameOutcome } from '../../../domain/game/game';
import { AppText } from '../../../ui/primitives/AppText';
import { Chip } from '../../../ui/primitives/Chip';
import { SegmentedControl } from '../../../ui/primitives/SegmentedControl';
import { SPACING } from '../../../ui/theme/tokens';

const RESULT_OPTIONS = [
  { value: '1-0', labelKey: 'gameDetail.whiteWon' },
  { value: '1/2-1/2', labelKey: 'gameDetail.draw' },
  { value: '0-1', labelKey: 'gameDetail.blackWon' },
  { value: '*', labelKey: 'gameDetail.unfinished' },
] as const;

interface OutcomeFieldsProps {
  savedGame: Game;
  outcome: GameOutcome;
  onChange: (outcome: GameOutcome) => void;
}

/** The result, and the terminations that are consistent with it. */
export function OutcomeFields({ savedGame, outcome, onChange }: OutcomeFieldsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <AppText variant="caption" color="textMuted" aria-hidden>
        {t('gameDetail.result')}
      </AppText>
      <SegmentedControl
        label={t('gameDetail.result')}
        options={RESULT_OPTIONS.map(({ value, labelKey }) => ({ value, label: t(labelKey) }))}
        selectedValue={outcome.result}
        onSelect={(result) => onChange(changeResult(savedGame, result))}
      />
      <View style={styles.terminations}>
        {listTerminations(savedGame, outcome.result).map((termination) => (
          <Chip
            key={termination}
            label={t(`chess.termination.${termination}`)}
            background="surfaceMuted"
            isSelected={termination === outcome.termination}
            onPress={() => onChange({ result: outcome.result, termination })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
  terminations: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
