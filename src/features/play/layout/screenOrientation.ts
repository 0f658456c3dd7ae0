import type { Settings } from '../../../domain/settings/settings';

/**
 * Returns the router's `orientation` option. Portrait is `portrait_up`, because `portrait` lets a
 * phone that lies flat turn by 180°, which would swap the two clocks.
 */
export function getScreenOrientation(
  layout: Settings['layout'],
  { hasClockRun, isLandscape }: { hasClockRun: boolean; isLandscape: boolean },
): 'default' | 'portrait_up' | 'landscape' {
  if (layout === 'auto' && !hasClockRun) {
    return 'default';
  }
  const usesLandscape = layout === 'auto' ? isLandscape : layout === 'landscape';
  return usesLandscape ? 'landscape' : 'portrait_up';
}
