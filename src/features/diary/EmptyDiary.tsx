import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_BOARD_COLORS } from '../../graphics/boardColors';
import { PieceImage } from '../../ui/board/PieceImage';
import { Button } from '../../ui/primitives/Button';
import { LeftToRight } from '../../ui/primitives/LeftToRight';
import { MessageView } from '../../ui/screen/MessageView';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

const SQUARE_SIZE = 76;

function BoardIllustration() {
  return (
    <LeftToRight style={styles.board}>
      <View style={[styles.darkSquare, styles.topSquare]}>
        <PieceImage type="n" color="b" size={SQUARE_SIZE} />
      </View>
      <View style={styles.darkSquare}>
        <PieceImage type="p" color="w" size={SQUARE_SIZE} />
      </View>
    </LeftToRight>
  );
}

export function EmptyDiary() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <MessageView title={t('diary.empty')} illustration={<BoardIllustration />}>
      <Button label={t('diary.startGame')} onPress={() => router.navigate('/')} />
      <Button
        label={t('diary.importGames')}
        variant="secondary"
        onPress={() => router.navigate('/import')}
      />
    </MessageView>
  );
}

const styles = StyleSheet.create({
  board: {
    width: 2 * SQUARE_SIZE,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    // Darker than a light square of the board, which would blend into the background.
    backgroundColor: '#E6DFC8',
    transform: [{ rotate: '-6deg' }],
  },
  darkSquare: {
    width: SQUARE_SIZE,
    height: SQUARE_SIZE,
    backgroundColor: DEFAULT_BOARD_COLORS.darkSquare,
  },
  topSquare: { alignSelf: 'flex-end' },
});
