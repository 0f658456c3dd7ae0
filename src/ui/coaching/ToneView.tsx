import { StyleSheet, View, type ViewProps } from 'react-native';

import { Stripes } from '../primitives/Stripes';
import { useTheme } from '../theme/theme';

/** How good an outcome is. Each value is also the name of its text color. */
export type Tone = 'positive' | 'warning' | 'negative';

/** An alpha channel low enough for text over the stripes to keep a contrast of 4.5. */
const STRIPE_ALPHA = '40';

/** A view with the container color of `tone`. A negative one is striped in color-blind mode. */
export function ToneView({ tone, style, children, ...props }: ViewProps & { tone: Tone }) {
  const { colors, isColorBlind } = useTheme();
  return (
    <View style={[styles.view, { backgroundColor: colors[`${tone}Container`] }, style]} {...props}>
      {isColorBlind && tone === 'negative' && (
        <Stripes color={`${colors.negativeFill}${STRIPE_ALPHA}`} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { overflow: 'hidden' },
});
