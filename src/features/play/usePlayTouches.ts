import { useState } from 'react';

import type { LiveGame } from '../../domain/live-game/liveGame';
import { type Box, containsPoint, type Point } from '../../faces/shared/layout/box';
import { useLiveGameActions } from '../../state/live-game/useLiveGame';
import { useServices } from '../../state/useAppRuntime';
import type { BoardInput } from '../../ui/board/useBoardInput';
import type { SurfaceTouch, TouchGesture } from '../../ui/touch/touchTracker';
import type { PlayControl } from './controls/usePlayControls';
import { getSeatSide } from './getSeatSide';
import { findPlayTarget, getBoardPoint } from './layout/hitTest';
import type { PlayLayout, Seat } from './layout/playLayout';
import type { PlayNotice } from './notices/usePlayNotices';

interface PlayTouchOptions {
  game: LiveGame;
  layout: PlayLayout;
  controls: readonly PlayControl[];
  notices: readonly PlayNotice[];
  boardInput: BoardInput;
}

function getPagePoint(touch: SurfaceTouch): Point {
  return { x: touch.pageX, y: touch.pageY };
}

/** Hit-tests each touch-down of the play screen. `pressedBox` is the box of a button being held. */
export function usePlayTouches({ game, layout, controls, notices, boardInput }: PlayTouchOptions) {
  const { timeSource } = useServices();
  const { dispatchCommand } = useLiveGameActions();
  const [pressedBox, setPressedBox] = useState<Box | null>(null);

  function pressClock(seat: Seat, touch: SurfaceTouch): null {
    const timestampMs = timeSource.convertTouchTimestamp(touch.timestamp);
    dispatchCommand({ type: 'press', side: getSeatSide(game, seat) }, timestampMs);
    return null;
  }

  /** Unlike a clock, a button acts on release, and only when the finger is still inside it. */
  function holdButton(box: Box, onActivate: PlayControl['onActivate']): TouchGesture {
    setPressedBox(box);
    return {
      onCancel: () => setPressedBox(null),
      onEnd(touch) {
        setPressedBox(null);
        if (containsPoint(box, getPagePoint(touch))) {
          onActivate(timeSource.convertTouchTimestamp(touch.timestamp));
        }
      },
    };
  }

  function touchBoard(box: Box, touch: SurfaceTouch): TouchGesture | null {
    const convertTouch = (boardTouch: SurfaceTouch) =>
      getBoardPoint(box, layout.isLandscape, getPagePoint(boardTouch));
    return boardInput.handlers?.startTouch(touch, convertTouch) ?? null;
  }

  function startTouch(touch: SurfaceTouch): TouchGesture | null {
    const target = findPlayTarget(layout, getPagePoint(touch));
    switch (target?.type) {
      case 'half':
        return pressClock(target.seat, touch);
      case 'notice': {
        const onActivate = notices[target.index]?.onActivate;
        return onActivate ? holdButton(target.box, onActivate) : pressClock(target.seat, touch);
      }
      case 'control': {
        const control = controls[target.index];
        return control && !control.isDisabled ? holdButton(target.box, control.onActivate) : null;
      }
      case 'board':
        return touchBoard(target.box, touch);
      case undefined:
        return null;
    }
  }

  return { startTouch, pressedBox };
}
