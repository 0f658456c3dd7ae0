import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { type DiaryFilter, SIDE_RESULTS } from '../../domain/diary/diaryFilter';
import type { ControlSummary } from '../../domain/game/gameListItem';
import { getControlSummaryLabel } from '../../ui/games/gameRowLabels';
import { OptionSheet } from '../../ui/sheets/OptionSheet';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme/tokens';
import { FilterChip } from './FilterChip';
import { ControlFilterSheet, PlayerFilterSheet } from './FilterSheets';

type SheetName = 'player' | 'result' | 'control';

interface FilterBarProps {
  filter: DiaryFilter;
  onChangeFilter: (changes: Partial<DiaryFilter>) => void;
}

export function FilterBar({ filter, onChangeFilter }: FilterBarProps) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [playerLabel, setPlayerLabel] = useState('');
  const [selectedControl, setSelectedControl] = useState<ControlSummary | null>(null);
  const hasPlayer = filter.playerKey !== null;
  const resultLabels = {
    win: hasPlayer ? t('diary.wins') : t('diary.whiteWon'),
    draw: t('diary.draws'),
    loss: hasPlayer ? t('diary.losses') : t('diary.blackWon'),
    unfinished: t('diary.unfinished'),
  };
  const closeSheet = () => setSheetName(null);

  function openSheet(name: SheetName) {
    Keyboard.dismiss();
    setSheetName(name);
  }

  return (
    <>
      <View style={styles.bar}>
        <FilterChip
          label={t('diary.player')}
          valueLabel={hasPlayer ? playerLabel : null}
          onOpen={() => openSheet('player')}
          onClear={() => onChangeFilter({ playerKey: null })}
        />
        <FilterChip
          label={t('diary.result')}
          valueLabel={filter.sideResult === null ? null : resultLabels[filter.sideResult]}
          onOpen={() => openSheet('result')}
          onClear={() => onChangeFilter({ sideResult: null })}
        />
        <FilterChip
          label={t('diary.timeControl')}
          valueLabel={
            filter.controlNotation === null ? null : getControlSummaryLabel(t, selectedControl)
          }
          onOpen={() => openSheet('control')}
          onClear={() => onChangeFilter({ controlNotation: null })}
        />
      </View>
      {sheetName === 'player' && (
        <PlayerFilterSheet
          onSelect={(player) => {
            setPlayerLabel(player.name);
            onChangeFilter({ playerKey: player.key });
          }}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'result' && (
        <OptionSheet
          title={t('diary.result')}
          options={SIDE_RESULTS.map((value) => ({ value, label: resultLabels[value] }))}
          selectedValue={undefined}
          onSelect={(sideResult) => onChangeFilter({ sideResult })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'control' && (
        <ControlFilterSheet
          onSelect={(control) => {
            setSelectedControl(control);
            onChangeFilter({ controlNotation: control.notation });
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
