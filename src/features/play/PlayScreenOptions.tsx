import { Stack } from 'expo-router';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSetting } from '../../state/settings/useSettings';
import { getScreenOrientation } from './layout/screenOrientation';

/** Sets the navigation options. A restored game may rotate until its clock is resumed. */
export function PlayScreenOptions({ isClockRunning }: { isClockRunning: boolean }) {
  const { width, height } = useWindowDimensions();
  const layout = useSetting('layout');
  const [hasClockRun, setHasClockRun] = useState(false);
  if (isClockRunning && !hasClockRun) {
    setHasClockRun(true);
  }
  const orientation = getScreenOrientation(layout, { hasClockRun, isLandscape: width > height });
  const options = useMemo(
    () => ({ orientation, gestureEnabled: false, autoHideHomeIndicator: true }),
    [orientation],
  );
  return <Stack.Screen options={options} />;
}
