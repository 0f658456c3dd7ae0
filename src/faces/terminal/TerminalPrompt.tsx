import { View } from 'react-native';

import { isolateText } from '../../i18n/bidi';
import type { HeaderProps } from '../clockFace';
import { useHalf } from '../shared/halfContext';
import { FaceText } from '../shared/labels/FaceText';
import { LabelGroup, LabelLine } from '../shared/labels/LabelLayout';
import { PlayerLabel } from '../shared/labels/PlayerLabel';

const PROMPT_SUFFIX = '@board:~$';
const CURSOR = { width: 10, height: 19 };

/** Writes the header as a shell prompt, with a cursor for the player to move. */
export function TerminalPrompt({ side, name, moveText }: HeaderProps) {
  const { geometry, palette, isHighlighted } = useHalf();
  const cursorStyle = {
    width: CURSOR.width * geometry.scale,
    height: CURSOR.height * geometry.scale,
    backgroundColor: palette.label,
  };
  return (
    <LabelGroup>
      <LabelLine>
        <PlayerLabel side={side} name={isolateText(name, 'ltr') + PROMPT_SUFFIX} />
        {moveText !== undefined && (
          <View>
            <FaceText variant="name">{moveText}</FaceText>
          </View>
        )}
        {isHighlighted && <View style={cursorStyle} />}
      </LabelLine>
    </LabelGroup>
  );
}
