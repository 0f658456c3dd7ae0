import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { BySide, Side } from '../../domain/game/side';
import { IconButton } from '../primitives/IconButton';
import { Screen } from '../screen/Screen';
import { StackHeader } from '../screen/StackHeader';
import { SPACING } from '../theme/tokens';
import { PlayerClockRow } from './PlayerClockRow';

interface BoardScreenProps {
  title: string;
  names: BySide<string>;
  clocksMs: BySide<number | null> | undefined;
  activeSide: Side | null;
  isSideBySide: boolean;
  renderBoard: (isFlipped: boolean) => ReactNode;
  /** The panel. It scrolls when large text makes it overflow; the board never does. */
  children: ReactNode;
}

/** A board between both players' clocks, with a flip button and a panel of controls. */
export function BoardScreen({
  title,
  names,
  clocksMs,
  activeSide,
  isSideBySide,
  renderBoard,
  children,
}: BoardScreenProps) {
  const { t } = useTranslation();
  const [isFlipped, setIsFlipped] = useState(false);
  const sidesFromTop: Side[] = isFlipped ? ['white', 'black'] : ['black', 'white'];
  const playerRows = sidesFromTop.map((side) => (
    <PlayerClockRow
      key={side}
      side={side}
      name={names[side]}
      clockMs={clocksMs?.[side] ?? null}
      isActive={side === activeSide}
    />
  ));
  const header = (
    <StackHeader title={title}>
      <IconButton
        icon={ArrowUpDown}
        label={t('replay.flipBoard')}
        onPress={() => setIsFlipped(!isFlipped)}
      />
    </StackHeader>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <View style={[styles.fill, isSideBySide && styles.sideBySide]}>
        {!isSideBySide && playerRows[0]}
        <View style={styles.board}>{renderBoard(isFlipped)}</View>
        {!isSideBySide && playerRows[1]}
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.fill}
          contentContainerStyle={styles.panel}
        >
          {isSideBySide && <View>{playerRows}</View>}
          {children}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  // A dragged piece passes over the neighbors of the board.
  board: { alignItems: 'center', zIndex: 1 },
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
