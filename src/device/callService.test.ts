import { createEmitter } from '../../test/fakes/createEmitter';
import { createCallService } from './callService';

function subscribeToCalls() {
  const events = createEmitter();
  const service = createCallService({
    addListener: (_eventName, listener) => ({ remove: events.subscribe(listener) }),
  });
  const listener = jest.fn();
  return { listener, emitEvent: events.emitValue, unsubscribe: service.subscribe(listener) };
}

it('reports a call with its native timestamp', () => {
  const { listener, emitEvent } = subscribeToCalls();

  emitEvent({ isInCall: true, timestampMs: 81_234.5 });

  expect(listener).toHaveBeenCalledWith(81_234.5);
});

it('does not report the end of a call', () => {
  const { listener, emitEvent } = subscribeToCalls();

  emitEvent({ isInCall: false, timestampMs: 90_000 });

  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after unsubscribing', () => {
  const { listener, emitEvent, unsubscribe } = subscribeToCalls();
  unsubscribe();

  emitEvent({ isInCall: true, timestampMs: 90_000 });

  expect(listener).not.toHaveBeenCalled();
});
