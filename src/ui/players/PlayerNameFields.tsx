import { type ComponentRef, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import { MAX_PLAYER_NAME_LENGTH } from '../../domain/game/playerName';
import { type BySide, getOpponent, type Side, SIDES } from '../../domain/game/side';
import { suggestPlayerNames } from '../../domain/game/suggestPlayerNames';
import { Chip } from '../primitives/Chip';
import { TextField } from '../primitives/TextField';
import { SPACING } from '../theme/tokens';

interface PlayerNameFieldsProps {
  names: BySide<string>;
  onChange: (names: BySide<string>) => void;
  /** Called by the return key of the last field. */
  onSubmit?: () => void;
  /** The names of past players, most frequent first. */
  suggestions: readonly string[];
  /** The field that gets the focus on mount. */
  initialSide?: Side;
}

export function PlayerNameFields({
  names,
  onChange,
  onSubmit,
  suggestions,
  initialSide,
}: PlayerNameFieldsProps) {
  const { t } = useTranslation();
  const [activeSide, setActiveSide] = useState(initialSide ?? 'white');
  const inputs = useRef<Partial<BySide<ComponentRef<typeof TextInput> | null>>>({});
  const matchingNames = suggestPlayerNames(suggestions, names, activeSide);

  function focusField(side: Side) {
    setActiveSide(side);
    inputs.current[side]?.focus();
  }

  function selectSuggestion(name: string) {
    onChange({ ...names, [activeSide]: name });
    if (names[getOpponent(activeSide)] === '') {
      focusField(getOpponent(activeSide));
    }
  }

  return SIDES.map((side) => (
    <View key={side} style={styles.field}>
      <TextField
        ref={(input) => {
          inputs.current[side] = input;
        }}
        label={t(`chess.side.${side}`)}
        placeholder={t('common.optional')}
        value={names[side]}
        onChangeText={(name) => {
          setActiveSide(side);
          onChange({ ...names, [side]: name });
        }}
        onFocus={() => setActiveSide(side)}
        maxLength={MAX_PLAYER_NAME_LENGTH}
        autoFocus={side === initialSide}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint={side === 'white' ? 'next' : 'done'}
        submitBehavior={side === 'white' ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => (side === 'white' ? focusField('black') : onSubmit?.())}
      />
      {side === activeSide && matchingNames.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {matchingNames.map((name) => (
            <Chip
              key={name}
              label={name}
              accessibilityLabel={t('common.useName', { name })}
              background="surfaceMuted"
              onPress={() => selectSuggestion(name)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  suggestions: { gap: SPACING.sm },
});
