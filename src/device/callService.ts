import type { CallObserverModule } from '../../modules/call-observer/callObserver';
import type { CallService } from '../services/deviceStatus';

export function createCallService(callObserver: CallObserverModule): CallService {
  return {
    subscribe(listener) {
      // This keeps no call state, because a suspended app can miss the end of a call.
      const subscription = callObserver.addListener('onCallStateChanged', (event) => {
        if (event.isInCall) listener(event.timestampMs);
      });
      return () => subscription.remove();
    },
  };
}
