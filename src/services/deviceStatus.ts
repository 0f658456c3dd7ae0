export type Unsubscribe = () => void;

export interface AppStateService {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface NetworkService {
  /** The last known state; true until the system reports otherwise. */
  isOnline: () => boolean;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface CallService {
  /** Reports the monotonic timestamp at which a phone call rings, and again when it connects. */
  subscribe: (listener: (startedAtMs: number) => void) => Unsubscribe;
}

export interface KeepAwakeService {
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
}
