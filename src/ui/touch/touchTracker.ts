import type { NativeTouchEvent } from 'react-native';

export type SurfaceTouch = Pick<
  NativeTouchEvent,
  'identifier' | 'timestamp' | 'pageX' | 'pageY' | 'locationX' | 'locationY'
>;

/** Receives the events of one finger after its touch-down. */
export interface TouchGesture {
  onMove?: (touch: SurfaceTouch) => void;
  onEnd: (touch: SurfaceTouch) => void;
  onCancel: () => void;
}

/** Handles a touch-down. Returns null when the later events of that finger are irrelevant. */
export type TouchStartHandler = (touch: SurfaceTouch) => TouchGesture | null;

/** Routes the `changedTouches` of one responder to a gesture per finger. */
export function createTouchTracker() {
  const activeTouches = new Map<number, { startedAtMs: number; gesture: TouchGesture | null }>();
  const endedTouches: SurfaceTouch[] = [];

  function flushEndedTouches(): void {
    for (const touch of endedTouches.splice(0)) {
      const gesture = activeTouches.get(touch.identifier)?.gesture;
      activeTouches.delete(touch.identifier);
      gesture?.onEnd(touch);
    }
  }

  function startTouches(touches: readonly SurfaceTouch[], onTouchStart: TouchStartHandler): void {
    flushEndedTouches();
    for (const touch of touches) {
      const previousTouch = activeTouches.get(touch.identifier);
      // iOS reports simultaneous touches once per target view.
      if (previousTouch?.startedAtMs !== touch.timestamp) {
        previousTouch?.gesture?.onCancel();
        const gesture = onTouchStart(touch);
        activeTouches.set(touch.identifier, { startedAtMs: touch.timestamp, gesture });
      }
    }
  }

  function moveTouches(touches: readonly SurfaceTouch[]): void {
    for (const touch of touches) {
      activeTouches.get(touch.identifier)?.gesture?.onMove?.(touch);
    }
  }

  /**
   * React Native reports a cancelled touch as `onResponderEnd`, followed synchronously by
   * `onResponderTerminate`. Deferring to a microtask lets `cancelTouches` discard that end.
   */
  function endTouches(touches: readonly SurfaceTouch[]): void {
    // A copy reads the coordinates while the event is still being dispatched.
    endedTouches.push(...touches.map((touch) => ({ ...touch })));
    void Promise.resolve().then(flushEndedTouches);
  }

  function cancelTouches(): void {
    activeTouches.forEach(({ gesture }) => gesture?.onCancel());
    activeTouches.clear();
  }

  return { startTouches, moveTouches, endTouches, cancelTouches };
}
