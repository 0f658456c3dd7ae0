import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClockFace } from '../../../faces/clockFace';
import { FaceScreenPreview, getPreviewRadius } from '../../../faces/FacePreview';
import { AppText } from '../../../ui/primitives/AppText';
import { Icon } from '../../../ui/primitives/Icon';
import { Touchable } from '../../../ui/primitives/Touchable';
import { useTheme } from '../../../ui/theme/theme';
import { SPACING } from '../../../ui/theme/tokens';
import { useFaceSelection } from './useFaceSelection';

const RING_WIDTH = 2;
const RING_GAP = 1;
const OUTLINE_WIDTH = 1;
const FRAME_WIDTH = RING_WIDTH + RING_GAP + OUTLINE_WIDTH;

interface FaceOptionProps {
  face: ClockFace;
  width: number;
  previewRemainingMs?: number;
}

export function FaceOption({ face, width, previewRemainingMs }: FaceOptionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isSelected, isLocked, selectFace } = useFaceSelection(face);
  const previewWidth = width - 2 * FRAME_WIDTH;
  const radius = getPreviewRadius(previewWidth);
  const ringStyle = {
    borderRadius: radius + FRAME_WIDTH,
    borderColor: isSelected ? colors.accent : 'transparent',
  };
  const outlineStyle = { borderRadius: radius + OUTLINE_WIDTH, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? t('faces.lockedLabel', { name: face.name }) : face.name}
      onPress={selectFace}
      style={styles.option}
    >
      <View style={[styles.ring, ringStyle]}>
        <View style={[styles.outline, outlineStyle]}>
          <FaceScreenPreview face={face} width={previewWidth} remainingMs={previewRemainingMs} />
        </View>
      </View>
      <View style={styles.label}>
        {isSelected && <Icon icon={Check} size={14} color="accent" />}
        {isLocked && <Icon icon={Lock} size={12} color="textMuted" />}
        <AppText
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? 'accent' : 'textMuted'}
          maxFontSizeMultiplier={1.4}
        >
          {face.name}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: SPACING.xs },
  ring: { borderWidth: RING_WIDTH, padding: RING_GAP },
  outline: { borderWidth: OUTLINE_WIDTH },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 2 },
});
