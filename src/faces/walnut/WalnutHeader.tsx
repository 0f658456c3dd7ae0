import { StyleSheet, View } from 'react-native';

import type { HeaderProps } from '../clockFace';
import { FaceText } from '../shared/labels/FaceText';
import { InlineHeader } from '../shared/labels/HalfHeader';

/** Keeps each label in its corner, clear of the dial. */
export function WalnutHeader({ side, name, moveText = '' }: HeaderProps) {
  return (
    <>
      <View style={styles.corner}>
        <InlineHeader side={side} name={name} />
      </View>
      <View style={styles.corner}>
        <FaceText>{moveText}</FaceText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  corner: { maxWidth: '28%' },
});
