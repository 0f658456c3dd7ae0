/** Builds one entry of `changedTouches`. By default it is the first finger, now. */
export function buildTouch({ x, y }, { identifier = 0, timestamp = jest.now() } = {}) {
  return { identifier, timestamp, pageX: x, pageY: y, locationX: x, locationY: y };
}
