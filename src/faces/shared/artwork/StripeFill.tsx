import { Path } from 'react-native-svg';

import { useHalf } from '../halfContext';
import { ClipGroup } from './ClipGroup';
import { joinSubpaths } from './paths';

const STRIPE_PERIOD = 48;

/** Fills `path` with the diagonal stripes of color-blind mode, when the palette has them. */
export function StripeFill({ path }: { path: string }) {
  const { geometry, palette } = useHalf();
  if (palette.stripes === undefined) {
    return null;
  }
  const { width, height } = geometry.bounds;
  const stripeWidth = STRIPE_PERIOD / 2;
  const stripesPath = joinSubpaths(
    (width + height) / STRIPE_PERIOD,
    (index) => `M${index * STRIPE_PERIOD} 0h${stripeWidth}l${-height} ${height}h${-stripeWidth}Z`,
  );
  return (
    <ClipGroup path={path}>
      <Path testID="face-stripes" d={stripesPath} fill={palette.stripes} />
    </ClipGroup>
  );
}
