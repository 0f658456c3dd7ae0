import { View } from 'react-native';

import type { AdSlotProps } from '../../src/services/adSlot';
import { ProBanner } from '../../src/ui/ads/ProBanner';

/** Shows the Pro banner, so that the dev entry never loads an ad SDK, whichever production uses. */
export function FakeAdSlot({ onUpgrade }: AdSlotProps) {
  return (
    <View testID="fake-ad-slot">
      <ProBanner onUpgrade={onUpgrade} />
    </View>
  );
}
