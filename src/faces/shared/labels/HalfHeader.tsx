import { memo } from 'react';
import { View } from 'react-native';

import type { HeaderProps } from '../../clockFace';
import { useHalf } from '../halfContext';
import { FaceText } from './FaceText';
import { isNarrowRegion, LabelGroup, LabelLine, LabelRegion } from './LabelLayout';
import { PlayerLabel } from './PlayerLabel';

const SEPARATOR = '·';

/** The name and the move number as one phrase. Only the name is truncated. */
export function InlineHeader({ side, name, moveText }: HeaderProps) {
  return (
    <LabelGroup>
      <LabelLine>
        <PlayerLabel side={side} name={name} />
        {moveText !== undefined && (
          // The separator is its own label, so that right-to-left text does not move it to the end.
          <LabelLine>
            <FaceText>{SEPARATOR}</FaceText>
            <FaceText>{moveText}</FaceText>
          </LabelLine>
        )}
      </LabelLine>
    </LabelGroup>
  );
}

/** The name above the move number. */
export function HeaderLines({ side, name, moveText }: HeaderProps) {
  return (
    <>
      <LabelLine>
        <PlayerLabel side={side} name={name} />
      </LabelLine>
      {moveText !== undefined && <FaceText variant="small">{moveText}</FaceText>}
    </>
  );
}

function SpreadHeader({ side, name, moveText }: HeaderProps) {
  return (
    <>
      <InlineHeader side={side} name={name} />
      {moveText !== undefined && (
        <View>
          <FaceText>{moveText}</FaceText>
        </View>
      )}
    </>
  );
}

export const HalfHeader = memo(function HalfHeader({ side, name, moveText }: HeaderProps) {
  const { face, regions } = useHalf();
  const { isCentered = false } = face.labelStyle;
  const { Header = isCentered ? InlineHeader : SpreadHeader } = face;
  return (
    <LabelRegion box={regions.header} justifyContent={isCentered ? 'center' : 'space-between'}>
      {isNarrowRegion(regions.header) ? (
        <LabelGroup isCentered={isCentered}>
          <HeaderLines side={side} name={name} moveText={moveText} />
        </LabelGroup>
      ) : (
        <Header side={side} name={name} moveText={moveText} />
      )}
    </LabelRegion>
  );
});
