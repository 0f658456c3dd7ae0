import { useSetting } from './settings/useSettings';
import { useServices } from './useAppRuntime';

/** Returns a function that signals an illegal move, unless vibration is turned off. */
export function useIllegalMoveVibration(): () => void {
  const { haptics, logError } = useServices();
  const isVibrationEnabled = useSetting('vibration');
  return () => {
    if (isVibrationEnabled) {
      haptics.playVibration('illegalMove').catch(logError);
    }
  };
}
