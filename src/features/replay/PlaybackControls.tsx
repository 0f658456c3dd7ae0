import ChevronFirst from 'lucide-react-native/icons/chevron-first';
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/primitives/Icon';
import { IconButton } from '../../ui/primitives/IconButton';
import { LeftToRight } from '../../ui/primitives/LeftToRight';
import { Touchable } from '../../ui/primitives/Touchable';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import type { Playback } from './usePlayback';

const TOGGLE_ICONS = { play: Play, pause: Pause, playAgain: RotateCcw };

export function PlaybackControls({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { frameIndex, lastFrameIndex, isPlaying, seekFrame, togglePlayback } = playback;
  const isAtStart = frameIndex === 0;
  const isAtEnd = frameIndex === lastFrameIndex;
  const pausedAction = isAtEnd ? 'playAgain' : 'play';
  const toggleAction = isPlaying ? 'pause' : pausedAction;
  return (
    <LeftToRight style={styles.row}>
      <IconButton
        icon={ChevronFirst}
        label={t('replay.first')}
        isDisabled={isAtStart}
        onPress={() => seekFrame(0)}
      />
      <IconButton
        icon={ChevronLeft}
        label={t('replay.previous')}
        isDisabled={isAtStart}
        onPress={() => seekFrame(frameIndex - 1)}
      />
      <Touchable
        aria-label={t(`replay.${toggleAction}`)}
        onPress={togglePlayback}
        style={[styles.toggle, { backgroundColor: colors.accent }]}
      >
        <Icon icon={TOGGLE_ICONS[toggleAction]} size={24} color="onAccent" isFilled={!isAtEnd} />
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('replay.next')}
        isDisabled={isAtEnd}
        onPress={() => seekFrame(frameIndex + 1)}
      />
      <IconButton
        icon={ChevronLast}
        label={t('replay.last')}
        isDisabled={isAtEnd}
        onPress={() => seekFrame(lastFrameIndex)}
      />
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  toggle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
