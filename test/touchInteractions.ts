import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildTouch } from './builders/buildTouch';
import { advanceTime } from './renderApp';

const SURFACE_TEST_ID = 'touch-surface';

/** Returns where the center of `element` is drawn, from the absolute styles up to the surface. */
export function getTouchPoint(element) {
  const { width, height } = StyleSheet.flatten(element.props.style);
  let point = { x: width / 2, y: height / 2 };
  for (let view = element; view.props.testID !== SURFACE_TEST_ID; view = view.parent) {
    const style = StyleSheet.flatten(view.props.style);
    const angle = (parseFloat(style.transform?.[0].rotate ?? '0') * Math.PI) / 180;
    const offsetX = point.x - style.width / 2;
    const offsetY = point.y - style.height / 2;
    point = {
      x: style.left + style.width / 2 + offsetX * Math.cos(angle) - offsetY * Math.sin(angle),
      y: style.top + style.height / 2 + offsetX * Math.sin(angle) + offsetY * Math.cos(angle),
    };
  }
  return point;
}

/** Sends one native event to the touch surface, which may call several responder handlers. */
export async function sendTouches(handlerNames: readonly string[], changedTouches) {
  const { props } = screen.getByTestId(SURFACE_TEST_ID);
  await act(async () => {
    handlerNames.forEach((name) => props[name]({ nativeEvent: { changedTouches } }));
  });
  await advanceTime(0);
}

export function startTouch(point, options?) {
  return sendTouches(['onResponderStart'], [buildTouch(point, options)]);
}

export function moveTouch(point, options?) {
  return sendTouches(['onResponderMove'], [buildTouch(point, options)]);
}

export function endTouch(point, options?) {
  return sendTouches(['onResponderEnd'], [buildTouch(point, options)]);
}

export async function tapPoint(point, options?) {
  await startTouch(point, options);
  // A touch-down that ends the game unmounts the surface.
  if (screen.queryByTestId(SURFACE_TEST_ID)) {
    await endTouch(point, options);
  }
}

/** Performs an accessibility action on a button, as a screen reader does. */
export async function performAccessibilityAction(name: string | RegExp, actionName = 'activate') {
  const { props } = screen.getByRole('button', { name });
  await act(async () => props.onAccessibilityAction({ nativeEvent: { actionName } }));
  await advanceTime(0);
}
