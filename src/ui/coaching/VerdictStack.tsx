import { StyleSheet, View } from 'react-native';

import type { Verdict } from '../../domain/coaching/verdict';
import { VERDICT_COLORS } from '../../graphics/coachingColors';
import { Stripes } from '../primitives/Stripes';
import { useTheme } from '../theme/theme';
import { BRAND_COLORS } from '../theme/tokens';
import { VERDICT_ICONS } from './VerdictBadge';

const HEIGHT = 120;
const CORNER_RADIUS = 6;
const ICON_SIZE = 12;
const MIN_SHARE_FOR_ICON = 0.13;
const STRIPE_COLOR = '#FFFFFF80';

interface VerdictPart {
  verdict: Verdict;
  share: number;
}

function VerdictBlock({ verdict, share }: VerdictPart) {
  const { colors, isColorBlind } = useTheme();
  const Glyph = VERDICT_ICONS[verdict];
  const isStriped = isColorBlind && verdict === 'flagged';
  const hasOrangeFill = isStriped || verdict === 'scrambled';
  const backgroundColor = colors[VERDICT_COLORS[verdict].fill];
  return (
    <View style={[styles.block, { flexGrow: share, backgroundColor }]}>
      {isStriped && <Stripes color={STRIPE_COLOR} />}
      {share >= MIN_SHARE_FOR_ICON && (
        <View style={styles.icon}>
          <Glyph
            size={ICON_SIZE}
            strokeWidth={2.5}
            color={hasOrangeFill ? BRAND_COLORS.ink : colors.surface}
          />
        </View>
      )}
    </View>
  );
}

/** One column of verdict shares, from top to bottom. Without `parts` it is an empty track. */
export function VerdictStack({ parts }: { parts: readonly VerdictPart[] }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.stack, parts.length === 0 && { backgroundColor: colors.background }]}
    >
      {parts.map((part) => (
        <VerdictBlock key={part.verdict} {...part} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { height: HEIGHT, gap: 2, borderRadius: CORNER_RADIUS },
  block: {
    flexBasis: 0,
    minHeight: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  icon: { opacity: 0.8 },
});
